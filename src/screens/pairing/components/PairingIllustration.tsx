import type {ReactElement} from 'react';
import {useDerivedValue} from 'react-native-reanimated';

import type {PairingSignal} from '../../../../domain/bluetooth/pairingDetector';
import type {PairingStep} from '../../../../domain/bluetooth/pairingStep';
import {Avatar} from '../../../components/Avatar';
import {IllustrationFrame} from '../../../components/bluetooth/IllustrationFrame';
import {SignalRings} from '../../../components/bluetooth/SignalRings';
import {useAnimatedNumber} from '../../../components/bluetooth/useAnimatedNumber';
import {Icon} from '../../../components/Icon';
import {useAppSelector} from '../../../hooks/store';
import {selectDisplayName} from '../../../state/account/selectors';
import {selectHasPeerConfirmed} from '../../../state/bluetooth/pairingSelectors';
import {HoldRing} from './HoldRing';
import {PhoneFigure} from './PhoneFigure';

const AVATAR_SIZE = 52;

interface PairingIllustrationProps {
  step: PairingStep;
  signal: PairingSignal | null;
  color: string;
}

/** Two phones that move together as the signal rises, inside a ring that fills during the hold. */
export function PairingIllustration({
  step,
  signal,
  color,
}: PairingIllustrationProps): ReactElement {
  const ownName = useAppSelector(selectDisplayName) ?? '';
  const hasPeerConfirmed = useAppSelector(selectHasPeerConfirmed);
  const peer = 'peer' in step ? step.peer : null;
  const isPaired = step.kind === 'paired';
  const isHoldComplete = peer !== null || step.kind === 'requesting';
  const holdProgress = isHoldComplete ? 1 : (signal?.holdProgress ?? 0);
  const level = useAnimatedNumber(holdProgress > 0 ? 1 : (signal?.level ?? 0));
  const ringColor = useDerivedValue(() => color);
  const isPeerInRange = isHoldComplete || signal !== null;
  return (
    <IllustrationFrame>
      <SignalRings color={ringColor} isActive={peer === null} />
      <HoldRing progress={holdProgress} color={color} />
      <PhoneFigure
        side="left"
        level={level}
        label="You"
        isConfirmed={isPaired || step.kind === 'awaitingPeer'}>
        <Avatar uid={null} displayName={ownName} size={AVATAR_SIZE} />
      </PhoneFigure>
      <PhoneFigure
        side="right"
        level={level}
        label={peer?.displayName ?? 'Friend'}
        isConfirmed={isPaired || hasPeerConfirmed}
        isOutline={!isPeerInRange}>
        {peer ? (
          <Avatar {...peer} size={AVATAR_SIZE} />
        ) : (
          <Icon name="account-circle-outline" size={AVATAR_SIZE} />
        )}
      </PhoneFigure>
    </IllustrationFrame>
  );
}
