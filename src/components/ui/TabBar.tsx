import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { createThemedStyles, spacing, TOUCH_TARGET, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { StatusDot } from './StatusDot';
import { Touchable } from './Touchable';

export interface TabBarItem {
  id: string;
  title: string;
  icon: LucideIcon;
  /** A dot after the title. VoiceOver reads `description`. */
  indicator?: { tone: Tone; description: string };
}

interface Props {
  tabs: TabBarItem[];
  activeTabId: string | null;
  addLabel: string;
  onSelect(id: string): void;
  onClose(id: string): void;
  onAdd(): void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The strip of open terminals or files. */
export function TabBar({
  tabs,
  activeTabId,
  addLabel,
  onSelect,
  onClose,
  onAdd,
  leading,
  trailing,
}: Props): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  function revealTab({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ x: Math.max(0, layout.x - 2 * TOUCH_TARGET), animated: false });
  }

  return (
    <Row gap={0} style={styles.bar}>
      {leading}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        {tabs.map(({ id, title, icon, indicator }) => {
          const isActive = id === activeTabId;
          return (
            <Row
              // A new key makes the tab report its layout when it becomes active.
              key={`${id}/${isActive}`}
              onLayout={isActive ? revealTab : undefined}
              gap={0}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Touchable
                role="tab"
                aria-selected={isActive}
                aria-label={indicator ? `${title}, ${indicator.description}` : title}
                onPress={() => onSelect(id)}
                style={[styles.tabButton, isActive && styles.activeTabButton]}
              >
                <Icon icon={icon} size={16} color={isActive ? 'primary' : 'foregroundSecondary'} />
                <AppText
                  variant={isActive ? 'detailStrong' : 'detail'}
                  color={isActive ? 'foreground' : 'foregroundSecondary'}
                  numberOfLines={1}
                  style={styles.title}
                >
                  {title}
                </AppText>
                {indicator && <StatusDot tone={indicator.tone} />}
              </Touchable>
              {isActive && (
                <Touchable
                  aria-label={`Close ${title}`}
                  onPress={() => onClose(id)}
                  style={styles.closeButton}
                >
                  <Icon icon={X} size={15} />
                </Touchable>
              )}
              {isActive && <View style={styles.underline} />}
            </Row>
          );
        })}
        <IconButton icon={Plus} accessibilityLabel={addLabel} onPress={onAdd} />
      </ScrollView>
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  tab: { borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  activeTab: { backgroundColor: colors.screenBackground },
  tabButton: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  activeTabButton: { paddingRight: 0 },
  title: { maxWidth: 180 },
  closeButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.primaryGraphic,
  },
}));
