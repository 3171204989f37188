import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { queuePhoto, removePhotoScraps } from '../../hooks/usePhotos';
import { messageOf } from '../../hooks/useServerData';
import { toast } from '../../stores/toast';
import { Hero, Screen } from '../common';
import { goBack, useDiscardGuard } from '../navigation';
import { Button, TextField } from '../ui';
import PhotoSource from './PhotoSource';
import Picture from './Picture';

const { captionLength } = PHOTO_LIMITS;

const AddPhoto = ({ skuId, skuCode }) => {
  const { t } = useTranslation('photos');
  const [photo, setPhoto] = useState(null);
  const scroller = useRef(null);
  const form = useFormik({
    initialValues: { caption: '' },
    validationSchema: object({
      caption: string().max(captionLength, t('captionTooLong', PHOTO_LIMITS)),
    }),
    onSubmit: ({ caption }) =>
      queuePhoto({ ...photo, skuId, skuCode, caption: caption.trim() }).then(leave, (error) =>
        toast.error(messageOf(error)),
      ),
  });
  const allowLeaving = useDiscardGuard(form.dirty || Boolean(photo));
  useEffect(() => () => void removePhotoScraps().catch(() => {}), []);

  function leave() {
    allowLeaving();
    goBack();
  }

  // The caption is the last thing on the page, and its error may lie below the fold.
  function handleSave() {
    scroller.current.scrollToEnd({ animated: false });
    form.submitForm();
  }

  const header = <Hero back title={t('add')} subtitle={skuCode} />;
  if (!photo) return <PhotoSource header={header} onPhoto={setPhoto} />;
  return (
    <FormikProvider value={form}>
      <Screen
        header={header}
        footer={<Button title={t('save')} busy={form.isSubmitting} onPress={handleSave} />}
        scrollRef={scroller}
      >
        <Picture form="preview" uri={photo.uri} label={t('photo')} />
        <Button
          variant="quiet"
          size="small"
          icon="camera-retake-outline"
          title={t('retake')}
          onPress={() => setPhoto(null)}
        />
        <TextField name="caption" label={t('caption')} limit={captionLength} multiline />
      </Screen>
    </FormikProvider>
  );
};

export default AddPhoto;
