import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ListsRow(): ReactElement {
  const navigation = useAppNavigation();
  return <Row icon={List} label="Lists" onPress={() => navigation.navigate('Lists')} />;
}
