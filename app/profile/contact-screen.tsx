import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { zFeedbackCategory } from '@/lib/api/generated/zod.gen';
import { limits } from '@/lib/api/limits';

import { FeedbackHistory } from './feedback-history';
import { useFeedbackForm } from './use-feedback-form';

const MESSAGE_FIELD_STYLE = { minHeight: 150, maxHeight: 240 };

function MessageFootnote({ length }: { length: number }) {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { formatNumber } = useFormatters();
  const { max } = limits.feedback.bodyLength;
  return (
    <View className="flex-row gap-4">
      <Text variant="secondary" color="muted" className="flex-1">
        {t('profile.feedback.versionNote', { version: appVersion })}
      </Text>
      <Text variant="caption" color={length > max ? 'error' : 'muted'}>
        {t('profile.feedback.counter', { length: formatNumber(length), max: formatNumber(max) })}
      </Text>
    </View>
  );
}

export function ContactScreen() {
  const { t } = useTranslation();
  const { form, category, validateBody, isQueueing } = useFeedbackForm();
  const categoryOptions = zFeedbackCategory.options.map((value) => ({
    value,
    label: t(`profile.feedback.categories.${value}`),
  }));
  return (
    <Screen>
      <Header title={t('profile.contact')} />
      <ScreenBody>
        <Text color="secondary">{t('profile.feedback.intro')}</Text>
        <SegmentedControl
          role="radio"
          options={categoryOptions}
          value={category}
          onChange={(value) => form.setFieldValue('category', value)}
        />
        <form.Field name="body" validators={{ onDynamic: validateBody }}>
          {(field) => (
            <View className="gap-2">
              {/* No maxLength: it would cut pasted text without telling the lifter. */}
              <TextField
                multiline
                label={t('profile.feedback.message')}
                placeholder={t(`profile.feedback.placeholders.${category}`)}
                value={field.state.value}
                error={field.state.meta.errors[0]}
                onChangeText={field.handleChange}
                style={MESSAGE_FIELD_STYLE}
              />
              <MessageFootnote length={field.state.value.trim().length} />
            </View>
          )}
        </form.Field>
        <FeedbackHistory />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('profile.feedback.send')}
          icon="send"
          isLoading={isQueueing}
          onPress={() => form.handleSubmit()}
        />
      </ScreenFooter>
    </Screen>
  );
}
