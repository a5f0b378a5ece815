import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Fill, Row, Spinner } from '../../../components/ui';
import type { Listing } from '../../../services/files/listing/DirectoryBrowser';
import { spacing, TOUCH_TARGET } from '../../../theme';
import { formatCount } from '../../../utils/format';
import type { ListingView } from '../useListingView';

/** Counts the entries, and says what the listing leaves out. */
export function ListingFooter({
  listing,
  view,
}: {
  listing: Listing;
  view: ListingView;
}): ReactNode {
  const visibleCount = view.visibleEntries.length;
  const omittedCount = listing.entries.length - visibleCount;
  const isLoading = listing.status === 'loading';
  const countText = view.isFiltered
    ? `${visibleCount.toLocaleString('en')} of ${formatCount(listing.entries.length, 'item')}`
    : formatCount(visibleCount, 'item');
  return (
    <Row style={styles.footer}>
      {isLoading && <Spinner />}
      <Fill>
        <AppText variant="detail" color="foregroundTertiary">
          {isLoading ? `${countText} so far` : countText}
        </AppText>
      </Fill>
      {!view.isFiltered && omittedCount > 0 && (
        <Button
          label={`Show ${omittedCount.toLocaleString('en')} hidden`}
          variant="plain"
          isCompact
          onPress={view.toggleHiddenFiles}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: TOUCH_TARGET, paddingLeft: spacing.lg },
});
