import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function AboutRow(): ReactElement {
  const navigation = useAppNavigation();
  return <Row icon={Info} label="About and privacy" onPress={() => navigation.navigate('About')} />;
}
