import { RootStack } from '../../navigation/RootStack';
import { QuoteEditorScreen } from './editor/QuoteEditorScreen';
import { BoatPdfScreen } from './pdf/BoatPdfScreen';
import { QuotePdfScreen } from './pdf/QuotePdfScreen';
import { OptionalEditorScreen } from './priceLists/OptionalEditorScreen';
import { PriceListDetailScreen } from './priceLists/PriceListDetailScreen';
import { PriceListEditorScreen } from './priceLists/PriceListEditorScreen';
import { PriceListsScreen } from './priceLists/PriceListsScreen';
import { QuoteDetailScreen } from './QuoteDetailScreen';
import { QuoteListScreen } from './QuoteListScreen';

export const quotesScreens = (
  <>
    <RootStack.Screen name="QuoteList" component={QuoteListScreen} />
    <RootStack.Screen name="QuoteDetail" component={QuoteDetailScreen} />
    <RootStack.Screen name="QuoteEditor" component={QuoteEditorScreen} />
    <RootStack.Screen name="QuotePdf" component={QuotePdfScreen} />
    <RootStack.Screen name="BoatPdf" component={BoatPdfScreen} />
    <RootStack.Screen name="PriceLists" component={PriceListsScreen} />
    <RootStack.Screen name="PriceListDetail" component={PriceListDetailScreen} />
    <RootStack.Screen name="PriceListEditor" component={PriceListEditorScreen} />
    <RootStack.Screen name="OptionalEditor" component={OptionalEditorScreen} />
  </>
);
