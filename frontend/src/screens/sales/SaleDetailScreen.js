import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  GroupLabel,
  HeaderTile,
  HeaderTileRow,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenFooter,
  StatTile,
  TileRow,
} from '../../components';
import { useRecord } from '../../hooks/useRecord';
import ContactAvatar from '../shared/ContactAvatar';
import DeletedRecordScreen from '../shared/DeletedRecordScreen';
import EditedBy from '../shared/EditedBy';
import SyncedScrollView from '../shared/SyncedScrollView';
import { useIsTallWindow } from '../shared/useIsTallWindow';
import LineRow from './LineRow';
import PaymentCard from './PaymentCard';
import SaleFigures from './SaleFigures';
import SaleHeader from './SaleHeader';
import { useShareReceipt } from './useShareReceipt';

/** Route params: `id`. */
export default function SaleDetailScreen({ navigation, route }) {
  const { t } = useTranslation('sales');
  const shareReceipt = useShareReceipt();
  const isTallWindow = useIsTallWindow();
  const sale = useRecord('sale', route.params.id);
  const contact = useRecord('contact', sale?.contactId);

  if (!sale) {
    return <DeletedRecordScreen title={t('detail.title')} />;
  }
  return (
    <Screen>
      <SaleHeader sale={sale}>
        {isTallWindow && (
          <HeaderTileRow>
            <SaleFigures as={HeaderTile} sale={sale} />
          </HeaderTileRow>
        )}
      </SaleHeader>
      <SyncedScrollView>
        {!isTallWindow && (
          <TileRow>
            <SaleFigures as={StatTile} sale={sale} />
          </TileRow>
        )}
        <RowGroup>
          <ListRow
            leading={<ContactAvatar contact={contact} />}
            overline={t('client')}
            title={contact?.name ?? t('common:deletedContact')}
            chevron={contact && 'forward'}
            onPress={contact && (() => navigation.navigate('ContactDetail', { id: contact.id }))}
          />
          {!sale.deductsStock && (
            <ListRow
              leading={<IconTile icon="business-outline" tone="violet" />}
              title={t('detail.notFromStock')}
              subtitle={t('detail.notFromStockHint')}
            />
          )}
        </RowGroup>
        <PaymentCard sale={sale} contact={contact} />
        <View>
          <GroupLabel label={t('items')} />
          <RowGroup>
            {sale.lines.map((line) => (
              <LineRow key={line.id} line={line} />
            ))}
          </RowGroup>
        </View>
        <EditedBy record={sale} />
      </SyncedScrollView>
      <ScreenFooter>
        <Button icon="share-outline" label={t('detail.shareReceipt')} onPress={() => shareReceipt(sale)} />
      </ScreenFooter>
    </Screen>
  );
}
