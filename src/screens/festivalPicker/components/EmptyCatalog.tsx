import type {ReactElement} from 'react';

import {StateMessage} from '../../../components/StateMessage';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectIsOnline} from '../../../state/device/slice';
import {selectCatalogStatus} from '../../../state/festival/selectors';
import {refreshCatalog} from '../../../state/festival/thunks';
import {useTheme} from '../../../theme/useTheme';

export function EmptyCatalog(): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogStatus);
  const isOnline = useAppSelector(selectIsOnline);
  const retryAction = {
    label: 'Retry',
    onPress: () => dispatch(refreshCatalog()),
  };

  if (!isOnline || status === 'failed') {
    return (
      <StateMessage
        icon="cloud-off-outline"
        color={colors.warning}
        title="Can’t reach the festivals"
        message="You need signal once, to download a festival. After that it all works offline."
        action={retryAction}
      />
    );
  }
  if (status === 'loading') {
    return (
      <StateMessage
        icon="tent"
        title="Finding festivals"
        message="This only takes a moment."
        isLoading
      />
    );
  }
  return (
    <StateMessage
      icon="tent"
      title="No festivals yet"
      message="Lineups appear here as soon as they’re announced."
      action={retryAction}
    />
  );
}
