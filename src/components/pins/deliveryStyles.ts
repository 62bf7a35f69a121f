import type {PinDelivery} from '../../../domain/pins/pinDelivery';
import type {IconName} from '../Icon';

export const DELIVERY_STYLES: Record<
  PinDelivery['status'],
  {icon: IconName; tone?: 'success' | 'warning' | 'danger'}
> = {
  noFriends: {icon: 'account-plus-outline'},
  sending: {icon: 'cloud-upload-outline'},
  delayed: {icon: 'cloud-off-outline', tone: 'warning'},
  refused: {icon: 'alert', tone: 'danger'},
  sent: {icon: 'check'},
  seen: {icon: 'check-all', tone: 'success'},
};
