import type {ReactElement} from 'react';

import type {PermissionStatus} from '../../../src/services/deviceServices';
import type {PreviewDevice} from '../device/previewDevice';
import {ChoiceRow, type Choice} from './ChoiceRow';

const CHOICES: Choice<PermissionStatus>[] = [
  {value: 'granted', label: 'Allow'},
  {value: 'undetermined', label: 'Ask'},
  {value: 'blocked', label: 'Deny'},
];
const LOCATION_CHOICES: Choice<PermissionStatus>[] = [
  ...CHOICES,
  {value: 'approximate', label: 'Coarse'},
];

interface PermissionsSectionProps {
  device: PreviewDevice;
}

export function PermissionsSection({
  device: {permissions, setPermission},
}: PermissionsSectionProps): ReactElement {
  return (
    <section>
      <h2>Permissions</h2>
      <ChoiceRow
        label="Location"
        choices={LOCATION_CHOICES}
        selection={permissions.statuses.location}
        onSelect={status => setPermission('location', status)}
      />
      <ChoiceRow
        label="Bluetooth"
        choices={CHOICES}
        selection={permissions.statuses.bluetooth}
        onSelect={status => setPermission('bluetooth', status)}
      />
      <ChoiceRow
        label="Notifications"
        choices={CHOICES}
        selection={permissions.statuses.notifications}
        onSelect={status => setPermission('notifications', status)}
      />
    </section>
  );
}
