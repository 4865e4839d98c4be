import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, SearchField } from '../../components';
import { countPartners } from '../../domain/team';
import { useRecords } from '../../hooks/useRecords';
import MonthSelector from '../shared/MonthSelector';
import { useMonthParam } from '../shared/useMonthParam';
import TeamList from './TeamList';

/** Route params: `month`, which defaults to the current one. */
export default function TeamScreen({ navigation }) {
  const { t } = useTranslation('team');
  const listRef = useRef(null);
  const [month, setMonth] = useMonthParam();
  const [query, setQuery] = useState('');
  const partnerCount = useRecords(countPartners);
  const shouldShowControls = partnerCount > 0 || query !== '';
  const addAction = {
    icon: 'person-add-outline',
    label: t('newPartner'),
    onPress: () => navigation.navigate('ContactForm', { draft: { type: 'partner' } }),
  };

  function handleQueryChange(text) {
    setQuery(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} actions={[addAction]}>
        {shouldShowControls && (
          <>
            <MonthSelector month={month} onChange={setMonth} />
            <SearchField value={query} onChange={handleQueryChange} placeholder={t('search')} />
          </>
        )}
      </ScreenHeader>
      <TeamList ref={listRef} month={month} query={query} />
    </Screen>
  );
}
