import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { resolveCode } from '../../../api/codes';
import { ListRow, RowCard } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { Sheet } from '../../../components/Sheet';
import { Tabs } from '../../../components/Tabs';
import { Scanner } from '../../../components/scanner/Scanner';
import { useSession } from '../../../store/session';
import { labelOf } from '../../../utils/documentNames';
import { useSearch } from '../../../utils/useSearch';
import { useToggle } from '../../../utils/useToggle';
import { openDocument } from '../DocumentCard';
import { ActiveFilters } from './ActiveFilters';
import { DocumentsTab } from './DocumentsTab';
import { FilterSheet } from './FilterSheet';
import { allTab, tabsFor } from './tabs';

export function DocumentsScreen({ navigation, route }) {
  const { type: askedType, ...firstFilters } = route.params;
  const user = useSession(session => session.user);
  const showsAll = !askedType && (firstFilters.party || firstFilters.product);
  const tabs = [...(showsAll ? [allTab(user)] : []), ...tabsFor(user)];
  const [type, setType] = useState(askedType ?? (showsAll ? 'all' : 'sale'));
  const [filters, setFilters] = useState(firstFilters);
  const search = useSearch();
  const filtering = useToggle();
  const scanning = useToggle();
  const choosingType = useToggle();
  const current = tabs.findLast(tab => tab.types.includes(type)) ?? tabs[0];
  const filter = change => setFilters({ ...filters, ...change });

  function start(chosen) {
    choosingType.close();
    navigation.navigate('DocumentEditor', { start: { type: chosen } });
  }

  const adding = ({ key, noun, types }) => ({
    label: `New ${noun}`,
    onPress: types.length > 1 ? choosingType.open : () => start(key),
  });

  async function find(code) {
    const { document, unit, product } = await resolveCode(code);
    scanning.close();
    if (document) openDocument(navigation, document);
    else if (product && !unit) filter({ product });
    else search.box.onChangeText(code);
    return { tone: 'good', message: code };
  }

  return (
    <Screen
      title="Documents"
      action={{ icon: ListFilter, label: 'Filters', onPress: filtering.open }}
      roundButton={{ icon: Plus, ...adding(current) }}
      toolbar={
        <>
          <SearchBox
            placeholder="Number, customer or serial"
            {...search.box}
            onScan={scanning.open}
          />
          <ActiveFilters filters={filters} onChange={filter} />
        </>
      }
    >
      <Tabs tabs={tabs} value={current.key} onChange={setType}>
        {tab => (
          <DocumentsTab
            tab={tab}
            adding={adding(tab)}
            isShowing={tab.key === current.key}
            filters={{ ...filters, q: search.q }}
          />
        )}
      </Tabs>
      <FilterSheet
        toggle={filtering}
        tab={current}
        filters={filters}
        onChange={filter}
        onClear={() => setFilters({})}
      />
      <Scanner toggle={scanning} title="Find a document" onCode={find} />
      <Sheet toggle={choosingType} title="New document">
        <RowCard>
          {current.types.map(each => (
            <ListRow
              key={each}
              title={labelOf({ type: each })}
              onPress={() => start(each)}
            />
          ))}
        </RowCard>
      </Sheet>
    </Screen>
  );
}
