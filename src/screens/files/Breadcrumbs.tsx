import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { Fragment, useId, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { AppText, Icon, IconButton, Row, Touchable } from '../../components/ui';
import { formatFileName } from '../../services/files/fileNames';
import { getBaseName, listAncestorPaths, ROOT_PATH } from '../../services/files/remotePath';
import { spacing, TOUCH_TARGET, useTheme, type ColorName } from '../../theme';

const FADE_WIDTH = 32;

/** Shows that the path continues to the left. */
function LeadingFade({ background }: { background: ColorName }): ReactNode {
  const color = useTheme().colors[background];
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width={FADE_WIDTH} height={TOUCH_TARGET}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={FADE_WIDTH} height={TOUCH_TARGET} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface Props {
  background: ColorName;
  path: string;
  onOpen(path: string): void;
}

/** The root stays in place, and a long path scrolls to its last directory. */
export function Breadcrumbs({ background, path, onOpen }: Props): ReactNode {
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollView.current?.scrollToEnd({ animated: false });
  return (
    <Row gap={0} style={styles.breadcrumbs}>
      <IconButton
        icon={HardDrive}
        accessibilityLabel="Go to the root folder"
        onPress={() => onOpen(ROOT_PATH)}
      />
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
        scrollEventThrottle={16}
        contentContainerStyle={styles.segments}
      >
        {listAncestorPaths(path)
          .slice(1)
          .map(segmentPath => {
            const name = formatFileName(getBaseName(segmentPath));
            const isCurrent = segmentPath === path;
            return (
              <Fragment key={segmentPath}>
                <Icon icon={ChevronRight} size={14} color="foregroundTertiary" />
                <Touchable
                  aria-label={`Go to ${name}`}
                  onPress={() => onOpen(segmentPath)}
                  style={styles.segment}
                >
                  <AppText
                    variant={isCurrent ? 'bodyStrong' : 'body'}
                    color={isCurrent ? 'foreground' : 'foregroundSecondary'}
                    numberOfLines={1}
                  >
                    {name}
                  </AppText>
                </Touchable>
              </Fragment>
            );
          })}
      </ScrollView>
      {isScrolled && <LeadingFade background={background} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  breadcrumbs: { flex: 1 },
  fade: { position: 'absolute', left: TOUCH_TARGET, pointerEvents: 'none' },
  segments: { alignItems: 'center' },
  segment: {
    minWidth: TOUCH_TARGET,
    maxWidth: 200,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
