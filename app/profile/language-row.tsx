import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet, SheetBody } from '@/components/ui/sheet';
import { useUpdateUser, useUser } from '@/hooks/use-user';
import { LANGUAGE_NAMES, LOCALES } from '@/lib/i18n/languages';

export function LanguageRow() {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="translate"
        title={t('profile.language')}
        subtitle={LANGUAGE_NAMES[user.locale]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('profile.language')}>
        <SheetBody>
          {LOCALES.map((locale) => (
            <OptionRow
              key={locale}
              title={LANGUAGE_NAMES[locale]}
              isSelected={locale === user.locale}
              onPress={() => updateUser.mutate({ locale }, { onSuccess: closeSheet })}
            />
          ))}
        </SheetBody>
      </Sheet>
    </>
  );
}
