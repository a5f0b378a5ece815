import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Icon, IconButton, Row, Touchable } from '../../components/ui';
import { formatFileName } from '../../services/files/fileNames';
import { getBaseName, listAncestorPaths, ROOT_PATH } from '../../services/files/remotePath';
import { spacing, TOUCH_TARGET } from '../../theme';

interface Props {
  path: string;
  onOpen(path: string): void;
}

/** The root stays in place, and a long path scrolls to its last directory. */
export function Breadcrumbs({ path, onOpen }: Props): ReactNode {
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
    </Row>
  );
}

const styles = StyleSheet.create({
  breadcrumbs: { flex: 1 },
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
