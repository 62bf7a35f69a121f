const largeWindowQuery = matchMedia('(min-width: 760px)');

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

largeWindowQuery.addEventListener('change', () => location.reload());
if (largeWindowQuery.matches) {
  showPhoneFrame();
} else {
  import('./main');
}
