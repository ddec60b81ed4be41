import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';

import { EmptyState, Screen, Sheet } from '../../primitives';

/** Replaces a route whose medication is deleted while it is open. */
export function DeletedMedication({ isSheet }: { isSheet?: boolean }): ReactElement {
  const navigation = useNavigation();
  const Layout = isSheet ? Sheet : Screen;
  return (
    <Layout title="Medication">
      <EmptyState
        icon={Pill}
        tone="neutral"
        title="This medication was deleted"
        message="Its doses and reminders have stopped on every phone."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Layout>
  );
}
