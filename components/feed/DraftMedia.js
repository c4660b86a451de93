import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { DESCRIPTION_MAX } from '../../rules/posts';
import { countCharacters } from '../../rules/text';
import { Icon } from '../Icon';
import { LocalPreview } from '../media/LocalPreview';
import { Photo } from '../media/Photo';
import { RoundButton } from '../RoundButton';
import { Row, Stack } from '../Stack';
import { TextField } from '../TextField';

function Thumb({ item }) {
  if (item.local) return <LocalPreview local={item.local} style={styles.thumb} />;
  if (item.kind === 'photo') return <Photo url={item.url} size="thumb" style={styles.thumb} />;
  return <Icon name="videocam-outline" size={36} tone="faint" />;
}

/** A post's pictures with their descriptions. With `onRemove` they can be removed and reordered too. */
export function DraftMedia({ media, error, onChange, onRemove }) {
  const { t } = useTranslation('feed');
  const describe = (index, description) =>
    onChange(media.map((item, at) => (at === index ? { ...item, description } : item)));

  function swapWithNext(index) {
    onChange([...media.slice(0, index), media[index + 1], media[index], ...media.slice(index + 2)]);
  }

  return media.map((item, index) => {
    const name = t((item.local ?? item).kind === 'video' ? 'composer.video' : 'composer.photo', { number: index + 1 });
    const tooLong = countCharacters(item.description) > DESCRIPTION_MAX;
    return (
      <Row key={item.key ?? item.id} gap="md" style={styles.row}>
        <Thumb item={item} />
        <Stack grow gap="none">
          <TextField
            label={t('composer.describe', { name })}
            placeholder={t('composer.describeHint')}
            value={item.description}
            limit={tooLong ? DESCRIPTION_MAX : undefined}
            error={tooLong ? error : undefined}
            onChangeText={(description) => describe(index, description)}
          />
          {onRemove && (
            <Row gap="none" style={styles.tools}>
              {index > 0 && (
                <RoundButton
                  kind="plain"
                  icon="arrow-up"
                  label={t('composer.earlier', { name })}
                  onPress={() => swapWithNext(index - 1)}
                />
              )}
              {index < media.length - 1 && (
                <RoundButton
                  kind="plain"
                  icon="arrow-down"
                  label={t('composer.later', { name })}
                  onPress={() => swapWithNext(index)}
                />
              )}
              <RoundButton
                kind="plain"
                icon="trash-outline"
                label={t('composer.remove', { name })}
                onPress={() => onRemove(item)}
              />
            </Row>
          )}
        </Stack>
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  thumb: { width: 84, height: 104, borderRadius: radius.md },
  tools: { justifyContent: 'flex-end' },
});
