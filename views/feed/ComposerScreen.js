import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { DraftMedia } from '../../components/feed/DraftMedia';
import { PostOptions } from '../../components/feed/PostOptions';
import { Field } from '../../components/Field';
import { CheckedBody } from '../../components/FormBody';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useComposer } from '../../hooks/feed/useComposer';
import { POST_MAX } from '../../rules/posts';

export function ComposerScreen({ navigation, route }) {
  const { t } = useTranslation('feed');
  const { draft, plan, faults, submitCount, hasRoom, change, addMedia, removeMedia, discard, send } = useComposer(
    route.params ?? {},
  );
  const hasMedia = draft.media.length > 0;
  const share = () => send() && navigation.popTo('Home', { screen: 'Feed' });
  const source = (name, icon, from, kinds) => (
    <Chip role="button" icon={icon} label={t(`composer.${name}`)} onPress={() => addMedia(from, kinds)} />
  );

  return (
    <Screen
      title={t(draft.isStory ? 'composer.storyTitle' : 'composer.title')}
      actions={<Button small label={t('composer.share')} onPress={share} />}
    >
      <CheckedBody submitCount={submitCount}>
        <Card>
          <TextField
            multiline
            label={t('composer.text')}
            placeholder={t('composer.placeholder')}
            limit={POST_MAX}
            value={draft.text}
            error={faults.text}
            onChangeText={(text) => change({ text })}
          />
          {draft.planId && (
            <ListRow
              icon="sunny-outline"
              label={plan?.title ?? t('composer.plan')}
              hint={t('composer.planHint')}
              end={
                <RoundButton
                  kind="plain"
                  icon="close"
                  label={t('composer.removePlan')}
                  onPress={() => change({ planId: null })}
                />
              }
            />
          )}
          <DraftMedia
            media={draft.media}
            error={faults.mediaDescriptions}
            onChange={(media) => change({ media })}
            onRemove={removeMedia}
          />
          {hasRoom && (
            <Row wrap>
              {source('library', 'images-outline', 'library', hasMedia ? ['photo'] : ['photo', 'video'])}
              {source('camera', 'camera-outline', 'camera', ['photo'])}
              {!hasMedia && source('film', 'videocam-outline', 'camera', ['video'])}
            </Row>
          )}
          {hasMedia && (
            <Field error={faults.consent}>
              <SwitchRow
                icon="shield-checkmark-outline"
                label={t('composer.consent')}
                value={draft.consent}
                onChange={(consent) => change({ consent })}
              />
            </Field>
          )}
        </Card>
        <PostOptions draft={draft} change={change}>
          <SwitchRow
            icon="time-outline"
            label={t('composer.isStory')}
            hint={t('composer.isStoryHint')}
            value={draft.isStory}
            onChange={(isStory) => change({ isStory })}
          />
        </PostOptions>
        {(draft.text !== '' || hasMedia) && (
          <Button small kind="quiet" icon="trash-outline" label={t('composer.discard')} onPress={discard} />
        )}
      </CheckedBody>
    </Screen>
  );
}
