import Cloud from 'lucide-react-native/icons/cloud';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../../components/AppLogo';
import { AppText, ListRow, ScreenScrollView, Section } from '../../../components/ui';
import { spacing } from '../../../theme';
import { APP_VERSION } from '../../../utils/appVersion';
import { LicensesSheet } from './LicensesSheet';

export function useAboutSummary(): string {
  return `Version ${APP_VERSION}`;
}

export function AboutPane(): ReactNode {
  const [showsLicenses, setShowsLicenses] = useState(false);
  return (
    <>
      <ScreenScrollView>
        <View style={styles.identity}>
          <AppLogo size={80} />
          <AppText role="heading" variant="heading">
            Rackside
          </AppText>
          <AppText color="foregroundSecondary" selectable>
            Version {APP_VERSION}
          </AppText>
        </View>
        <Section title="Your data">
          <ListRow
            title="No account, no tracking"
            subtitle="Rackside connects straight to your servers."
            icon={ShieldCheck}
          />
          <ListRow
            title="Encrypted everywhere"
            subtitle="Servers, keys and snippets are encrypted here and in iCloud."
            icon={Cloud}
          />
          <ListRow
            title="AI only when you ask"
            subtitle="Requests go to the provider you chose, with secrets hidden."
            icon={Sparkles}
          />
        </Section>
        <Section title="Credits">
          <ListRow
            title="Licences"
            subtitle="Open-source software and fonts"
            icon={Scale}
            onPress={() => setShowsLicenses(true)}
          />
        </Section>
      </ScreenScrollView>
      {showsLicenses && <LicensesSheet onClose={() => setShowsLicenses(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
