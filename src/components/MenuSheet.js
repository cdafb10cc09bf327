import { BottomSheet } from './BottomSheet';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { RadioMark } from './RadioMark';
import { useSheet } from './SheetProvider';

/**
 * A list of actions. `items` are ListRow props, and falsy entries are skipped. A press closes the
 * sheet and calls the item's `onPress`, which can open another sheet.
 */
export function MenuSheet({ items, ...sheetProps }) {
  const { closeSheet } = useSheet();

  function handlePress(item) {
    closeSheet();
    item.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      <ListCard>
        {items.filter(Boolean).map((item, index) => (
          <ListRow key={index} minHeight={52} {...item} onPress={() => handlePress(item)} />
        ))}
      </ListCard>
    </BottomSheet>
  );
}

/** Selects one of `options`: ListRow props with a `value`. */
export function OptionSheet({ options, value: selectedValue, onSelect, ...sheetProps }) {
  const items = options.map(({ value, ...rowProps }) => ({
    ...rowProps,
    role: 'radio',
    'aria-checked': value === selectedValue,
    trailing: rowProps.trailing ?? <RadioMark isSelected={value === selectedValue} />,
    onPress: () => onSelect(value),
  }));
  return <MenuSheet items={items} {...sheetProps} />;
}
