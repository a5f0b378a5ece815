import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { BackButton } from '../../navigation/NavigationButtons';
import type { ScreenProps } from '../../navigation/routes';
import { KeyDetail } from './KeyDetail';

/** One key as a screen of its own, for compact windows. It closes when the key is deleted. */
export function KeyDetailScreen({ route, navigation }: ScreenProps<'KeyDetail'>): ReactNode {
  const sshKey = useRecord(useServices().sshKeys, route.params.keyId);

  useFocusEffect(
    useCallback(() => {
      if (!sshKey) {
        navigation.goBack();
      }
    }, [navigation, sshKey]),
  );

  return sshKey && <KeyDetail sshKey={sshKey} leading={<BackButton />} />;
}
