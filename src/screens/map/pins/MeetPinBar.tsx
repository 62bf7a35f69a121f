import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {MeetPinCard} from '../../../components/pins/MeetPinCard';
import {PinSummary} from '../../../components/pins/PinSummary';
import {useAppSelector} from '../../../hooks/store';
import {selectIsRemovalUndelivered} from '../../../state/pins/deliverySelectors';
import {selectPinsUnseenFirst} from '../../../state/pins/replySelectors';
import {radius, spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {MeetHereButton} from './MeetHereButton';

/** The visible part of the next card, which shows that the row scrolls. */
const NEXT_CARD_WIDTH = 20;
/** The row extends under the button, past its rounded corners. */
const ROW_OVERLAP = spacing.sm + radius.card;

export function MeetPinBar(): ReactElement {
  const {colors} = useTheme();
  const isRemovalUndelivered = useAppSelector(selectIsRemovalUndelivered);
  const activePins = useAppSelector(selectPinsUnseenFirst, shallowEqual);
  const [rowWidth, setRowWidth] = useState(0);
  const cardCount = activePins.length + (isRemovalUndelivered ? 1 : 0);
  const cardWidth = Math.max(
    0,
    cardCount > 1 ? rowWidth - NEXT_CARD_WIDTH : rowWidth,
  );
  return (
    <View style={styles.bar}>
      {cardCount > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + spacing.sm}
          decelerationRate="fast"
          onLayout={event =>
            setRowWidth(event.nativeEvent.layout.width - ROW_OVERLAP)
          }
          style={styles.row}
          contentContainerStyle={styles.cards}>
          {isRemovalUndelivered && (
            <View style={{width: cardWidth}}>
              <PinSummary
                icon="flag-off-outline"
                title="Removing your pin"
                subtitle="Friends can still see it"
                subtitleColor={colors.warning}
              />
            </View>
          )}
          {activePins.map(activePin => (
            <View key={activePin.pin.ownerUid} style={{width: cardWidth}}>
              <MeetPinCard activePin={activePin} />
            </View>
          ))}
        </ScrollView>
      )}
      <MeetHereButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  row: {flex: 1, marginRight: -ROW_OVERLAP},
  cards: {gap: spacing.sm, paddingRight: ROW_OVERLAP},
});
