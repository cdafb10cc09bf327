import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ScreenBody, Tabs } from '../../../components';
import { spacing } from '../../../theme';

/**
 * Shows one of `tabs`: `[{ label, content, isScrollable }]`. A single tab has no tab bar. A tab
 * whose content is a list that scrolls itself has `isScrollable: false`.
 */
export function TabbedBody({ tabs }) {
  const [selectedLabel, setSelectedLabel] = useState(tabs[0].label);
  const hasTabBar = tabs.length > 1;
  const {
    label,
    content,
    isScrollable = true,
  } = tabs.find((tab) => tab.label === selectedLabel) ?? tabs[0];

  return (
    <>
      {hasTabBar && (
        <Tabs
          options={tabs.map((tab) => ({ value: tab.label, label: tab.label }))}
          value={label}
          onChange={setSelectedLabel}
        />
      )}
      <Column key={label} isFlexible style={hasTabBar && styles.tabContent}>
        {isScrollable ? <ScreenBody>{content}</ScreenBody> : content}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ tabContent: { paddingTop: spacing.xs } });
