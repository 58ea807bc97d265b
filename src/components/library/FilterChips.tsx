import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { BODY_PARTS, POSITIONS } from '../../types/move';
import type { MoveFilter } from '../../utils/focusSession';
import { capitalizeText } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** A narrowing chip is quieter than a body-part chip. */
  isNarrowing?: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, isNarrowing = false, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  const idleStyle = {
    backgroundColor: isNarrowing ? colors.background : colors.surface,
    borderColor: colors.outline,
  };
  const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected ? selectedStyle : idleStyle]}>
        <AppText preset="label" color={isSelected ? 'onPrimary' : 'onSurface'} isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

interface FilterChipsProps {
  filter: MoveFilter;
  onFilterChange: (filter: MoveFilter) => void;
}

export function FilterChips({ filter, onFilterChange }: FilterChipsProps): ReactNode {
  const { bodyParts, positions, isOfficeOnly } = filter;
  const bodyPartRows = useIsLargeText()
    ? [BODY_PARTS]
    : [BODY_PARTS.slice(0, 4), BODY_PARTS.slice(4)];
  return (
    <View>
      {bodyPartRows.map((row) => (
        <View key={row[0]} style={styles.bodyPartRow}>
          {row.map((bodyPart) => (
            <Chip
              key={bodyPart}
              label={capitalizeText(bodyPart)}
              isSelected={bodyParts.includes(bodyPart)}
              onPress={() =>
                onFilterChange({ ...filter, bodyParts: toggleItem(bodyParts, bodyPart) })
              }
            />
          ))}
        </View>
      ))}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.narrowingScroller}
        contentContainerStyle={styles.narrowingRow}
      >
        <Chip
          isNarrowing
          label="Office-friendly"
          isSelected={isOfficeOnly}
          onPress={() => onFilterChange({ ...filter, isOfficeOnly: !isOfficeOnly })}
        />
        {POSITIONS.map((position) => (
          <Chip
            key={position}
            isNarrowing
            label={capitalizeText(position)}
            isSelected={positions.includes(position)}
            onPress={() =>
              onFilterChange({ ...filter, positions: toggleItem(positions, position) })
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bodyPartRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  narrowingScroller: { marginHorizontal: -SCREEN_MARGIN },
  narrowingRow: { flexGrow: 1, columnGap: 6, paddingHorizontal: SCREEN_MARGIN },
  touchTarget: { flexGrow: 1, paddingVertical: SPACING.xs },
  chip: { paddingHorizontal: 10, paddingVertical: 9, borderWidth: 1, borderRadius: RADIUS.pill },
});
