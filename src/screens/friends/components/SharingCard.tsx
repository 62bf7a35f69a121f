import type {ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {PermissionNotice} from '../../../components/PermissionNotice';
import {SwitchRow} from '../../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {usePermission} from '../../../hooks/usePermission';
import {selectIsSharingEnabled} from '../../../state/sharing/selectors';
import {sharingDisabled} from '../../../state/sharing/slice';
import {selectSharingStatus} from '../../../state/sharing/status';
import {enableSharing} from '../../../state/sharing/thunks';
import {useTheme} from '../../../theme/useTheme';
import {SHARING_LINES} from './sharingLines';

export function SharingCard(): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsSharingEnabled);
  const status = useAppSelector(selectSharingStatus);
  const permission = usePermission('location');
  const {text, icon, tone} = SHARING_LINES[status];
  return (
    <>
      <Card>
        <SwitchRow
          title="Share my location"
          subtitle={text}
          leading={<Icon name={icon} size={24} color={colors[tone]} />}
          isOn={isEnabled}
          isDisabled={status === 'noAccount' && !isEnabled}
          onChange={isOn =>
            isOn ? dispatch(enableSharing()) : dispatch(sharingDisabled())
          }
        />
      </Card>
      {(isEnabled || permission.status === 'blocked') && (
        <PermissionNotice
          kind="location"
          title="Allow location"
          reason="Friends can’t find you without it."
        />
      )}
    </>
  );
}
