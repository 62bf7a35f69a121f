import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {usePermission} from '../hooks/usePermission';
import type {PermissionKind} from '../services/deviceServices';
import {spacing} from '../theme/metrics';
import {Button} from './Button';
import {Card} from './Card';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

const ICONS: Record<PermissionKind, IconName> = {
  location: 'crosshairs-gps',
  bluetooth: 'bluetooth',
  notifications: 'bell-ring-outline',
};

interface PermissionNoticeProps {
  kind: PermissionKind;
  title: string;
  /** One line that says why the permission is needed. */
  reason: string;
}

/** Renders nothing once the permission is granted, or once the user has refused notifications. */
export function PermissionNotice({
  kind,
  title,
  reason,
}: PermissionNoticeProps): ReactElement | null {
  const {status, isMissing, action} = usePermission(kind);
  if (!isMissing || (kind === 'notifications' && status === 'blocked')) {
    return null;
  }
  const rowProps = {
    icon: ICONS[kind],
    title: status === 'approximate' ? 'Turn on precise location' : title,
    subtitle: reason,
  };
  if (status === 'blocked') {
    return (
      <Card>
        <ListRow {...rowProps} />
        <Button
          {...action}
          variant="tinted"
          size="compact"
          style={styles.settingsButton}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        {...rowProps}
        trailing={
          <Button
            {...action}
            accessibilityLabel={`Allow ${kind}`}
            variant="tinted"
            size="compact"
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  settingsButton: {marginHorizontal: 14, marginBottom: spacing.md},
});
