const MIN_FRAME_WINDOW_WIDTH = 760;

/** The app runs in an iframe, so that its window has the size of a phone. */
function showPhoneFrame(): void {
  const template = document.querySelector('template');
  const iframe = template?.content.querySelector('iframe');
  if (!template || !iframe) {
    throw new Error('index.html has no template with an iframe');
  }
  iframe.src = location.href;
  document.body.append(template.content);
}

if (window === window.top && window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
  showPhoneFrame();
} else {
  import('./main');
}
