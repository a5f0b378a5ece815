import { FlashList } from '@shopify/flash-list';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { LICENSE_NOTICES } from '../../../assets/licenses.generated';
import { AppText, ListRow, Separator, Sheet } from '../../../components/ui';

export function LicensesSheet({ onClose }: { onClose(): void }): ReactNode {
  const [openNotice, setOpenNotice] = useState<(typeof LICENSE_NOTICES)[number] | null>(null);
  return (
    <>
      <Sheet
        title="Licences"
        subtitle="Open-source software and fonts"
        icon={Scale}
        hasOwnList
        onClose={onClose}
      >
        <FlashList
          data={LICENSE_NOTICES}
          keyExtractor={notice => notice.name}
          ItemSeparatorComponent={Separator}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setOpenNotice(item)}
            />
          )}
        />
      </Sheet>
      {openNotice && (
        <Sheet
          title={openNotice.name}
          subtitle={openNotice.license}
          onClose={() => setOpenNotice(null)}
        >
          <AppText variant="detail" color="foregroundSecondary" selectable>
            {openNotice.text}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
