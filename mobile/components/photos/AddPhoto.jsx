import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { pickPhoto, queuePhoto } from '../../hooks/usePhotos';
import { messageOf } from '../../hooks/useServerData';
import { toast } from '../../stores/toast';
import { Hero, Screen } from '../common';
import { goBack, useDiscardGuard } from '../navigation';
import { Button, Callout, TextField } from '../ui';
import Picture from './Picture';

const SOURCES = { camera: 'camera-outline', library: 'image-multiple-outline' };
const { captionLength } = PHOTO_LIMITS;

const AddPhoto = ({ skuId, skuCode }) => {
  const { t } = useTranslation('photos');
  const [picked, setPicked] = useState(null);
  const [problem, setProblem] = useState(null);
  const form = useFormik({
    initialValues: { caption: '' },
    validationSchema: object({
      caption: string().max(captionLength, t('captionTooLong', PHOTO_LIMITS)),
    }),
    onSubmit: ({ caption }) =>
      queuePhoto({ ...picked, skuId, caption: caption.trim() }).then(leave, (error) =>
        toast.error(messageOf(error)),
      ),
  });
  const allowLeaving = useDiscardGuard(form.dirty || Boolean(picked));

  function leave() {
    toast.info(t('waiting'));
    allowLeaving();
    goBack();
  }

  async function handlePick(source) {
    setProblem(null);
    try {
      const result = await pickPhoto(source);
      if (result?.denied) setProblem('cameraDenied');
      else if (result) setPicked(result);
    } catch {
      setProblem('unreadable');
    }
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={<Hero back title={t('add')} subtitle={skuCode} />}
        footer={
          <Button
            title={t('save')}
            disabled={!picked}
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        {picked ? <Picture form="preview" uri={picked.uri} label={t('photo')} /> : null}
        {problem ? <Callout tone="danger" message={t(problem)} /> : null}
        {Object.entries(SOURCES).map(([source, icon]) => (
          <Button
            key={source}
            title={t(source)}
            icon={icon}
            variant="secondary"
            onPress={() => handlePick(source)}
          />
        ))}
        <TextField name="caption" label={t('caption')} limit={captionLength} multiline />
      </Screen>
    </FormikProvider>
  );
};

export default AddPhoto;
