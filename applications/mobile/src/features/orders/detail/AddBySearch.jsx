import { tradeNameOf } from '@drug-directory/core/catalogue';
import { factsOf } from '@features/product';
import { ProductPicker } from '@features/search';
import { mdiPlus } from '@mdi/js';
import { Button, Text } from '@shared/components';
import { useNameLanguage, useUiLanguage } from '@shared/settings';
import { useState } from 'react';
import { addProduct, NEW_LINE } from '../addProduct';
import { FormDialog, LineFields, lineFieldsSchema } from '../forms';
import { useT } from '../translations';

export function AddBySearch({ orderId }) {
  const t = useT();
  const [language, nameLanguage] = [useUiLanguage(), useNameLanguage()];
  const [searching, setSearching] = useState(false);
  const [product, setProduct] = useState(null);
  return (
    <>
      <Button icon={mdiPlus} title={t('addProduct')} onPress={() => setSearching(true)} />
      <ProductPicker
        visible={searching}
        title={t('addProduct')}
        onSelect={setProduct}
        onClose={() => setSearching(false)}
      />
      {product && (
        <FormDialog
          title={tradeNameOf(product, nameLanguage)}
          submitLabel={t('add')}
          schema={lineFieldsSchema}
          defaultValues={NEW_LINE}
          onSave={(fields, requestId) => addProduct(orderId, product.id, fields, requestId)}
          onClose={() => setProduct(null)}
        >
          {(form) => (
            <>
              <Text variant="caption">{factsOf(product, language)}</Text>
              <LineFields form={form} />
            </>
          )}
        </FormDialog>
      )}
    </>
  );
}
