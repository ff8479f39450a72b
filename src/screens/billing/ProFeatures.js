import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { ListRow, RowCard } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';

const FEATURES = {
  CustomerInsight: {
    icon: Users,
    title: 'Customer insight',
    note: 'Who will buy again, and what to offer',
  },
  OrderEntry: {
    icon: Sparkles,
    title: 'AI order entry',
    note: 'From a chat, your voice or a photo',
  },
  Insights: {
    icon: ChartLine,
    title: 'Forecasts and reports',
    note: 'What to restock, and sales briefs',
  },
  Marketing: {
    icon: Megaphone,
    title: 'Marketing texts',
    note: 'Posts, sales scripts and slogans',
  },
};

export function ProFeatures() {
  const { navigate } = useNavigation();
  return (
    <>
      <SectionTitle>Unlimited with Pro</SectionTitle>
      <RowCard>
        {Object.entries(FEATURES).map(([screen, feature]) => (
          <ListRow key={screen} {...feature} onPress={() => navigate(screen)} />
        ))}
      </RowCard>
    </>
  );
}
