import { useNavigation, type NavigationProp } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDialogs } from '../../hooks/useDialogs';
import type { RouteParams } from '../../navigation/routes';
import type { RequestPrompts } from '../../services/ai/conversation/RequestPreparer';
import { radius } from '../../theme';
import { AppText } from '../ui';
import { RedactionSummary, SentRequestView } from './SentRequestView';

/** Returns the UI for the two questions that can precede a request. */
export function useRequestPrompts(): RequestPrompts {
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const dialogs = useDialogs();
  return useMemo(
    () => ({
      requestProviderSetup: () =>
        new Promise(resolve => {
          navigation.navigate('ProviderEditor', {});
          const unsubscribe = navigation.addListener('state', () => {
            if (!navigation.getState().routes.some(route => route.name === 'ProviderEditor')) {
              unsubscribe();
              resolve();
            }
          });
        }),

      requestConsent: request =>
        dialogs.confirmAction({
          title: `Send to ${request.recipient.label}?`,
          icon: CloudUpload,
          message: (
            <>
              This text leaves your device and goes to{' '}
              <AppText variant="bodyStrong">{request.recipient.origin}</AppText>. You’re asked once
              for each provider.
            </>
          ),
          details: (
            <>
              <ScrollView style={styles.preview}>
                <SentRequestView request={request} />
              </ScrollView>
              <RedactionSummary request={request} />
            </>
          ),
          confirmLabel: 'Agree and send',
          cancelLabel: 'Don’t send',
        }),
    }),
    [dialogs, navigation],
  );
}

const styles = StyleSheet.create({
  preview: { maxHeight: 220, borderRadius: radius.field },
});
