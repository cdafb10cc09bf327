import { createStyles } from '../theme';
import { Indicator } from './Indicator';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The largest scale at which the longest label fits a third of a narrow screen.
const MAX_FONT_SCALE = 1.2;

/** Selects a page. `options` is `[{ value, label }]`. */
export function Tabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row role="tablist" gap="none" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => onChange(option.value)}
          >
            <Text
              weight={isSelected ? 600 : 500}
              color={isSelected ? 'textDefault' : 'textSubtle'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
            <Indicator isActive={isSelected} width="60%" />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tabs: { paddingHorizontal: 8, borderBottomWidth: 1, borderColor: colors.border },
  tab: { flex: 1, minHeight: 45, alignItems: 'center', justifyContent: 'flex-end', gap: 10 },
}));
