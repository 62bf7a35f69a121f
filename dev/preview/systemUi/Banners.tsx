import {useEffect, useState, type ReactElement} from 'react';

import {SECOND_MS} from '../../../domain/time/units';
import type {PreviewDevice} from '../device/previewDevice';
import {watchBanners, type Banner} from './bannerSources';

const BANNER_DURATION_MS = 6 * SECOND_MS;
const MAX_BANNER_COUNT = 3;

interface BannersProps {
  device: PreviewDevice;
}

export function Banners({device}: BannersProps): ReactElement {
  const [banners, setBanners] = useState<Banner[]>([]);

  function removeBanner(banner: Banner): void {
    setBanners(current => current.filter(other => other !== banner));
  }

  function pressBanner(banner: Banner): void {
    removeBanner(banner);
    device.foreground.setValue(true);
    banner.onPress?.();
  }

  useEffect(
    () =>
      watchBanners(device, banner => {
        setBanners(current => [
          banner,
          ...current.filter(({id}) => id !== banner.id),
        ]);
        setTimeout(() => removeBanner(banner), BANNER_DURATION_MS);
      }),
    [device],
  );

  return (
    <div className="banners" role="log" aria-label="System banners">
      {banners.slice(0, MAX_BANNER_COUNT).map(banner => (
        <button
          key={banner.id}
          className="banner"
          onClick={() => pressBanner(banner)}>
          <small>{banner.label}</small>
          {banner.title && <strong>{banner.title}</strong>}
          {banner.body}
        </button>
      ))}
    </div>
  );
}
