import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchFilters } from './SearchFilters';
import { SearchResults } from './SearchResults';
import { TabHeader } from '../../components/TabHeader';
import { Screen, SearchField, spacing } from '../../ui';

const EMPTY_FILTERS = { faculty: null, department: null, level: null, course: null, type: null };

export function SearchScreen() {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  return (
    <Screen>
      <TabHeader title="Search">
        <View style={styles.searchField}>
          <SearchField
            label="Search materials"
            placeholder="Course code, title or topic"
            value={text}
            onChangeText={setText}
          />
        </View>
        <SearchFilters
          filters={filters}
          onChange={(changes) => setFilters({ ...filters, ...changes })}
        />
      </TabHeader>
      <SearchResults
        text={text}
        filters={filters}
        onClearFilters={() => setFilters(EMPTY_FILTERS)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
