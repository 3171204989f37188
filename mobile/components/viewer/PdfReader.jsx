import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRememberedPage } from '../../hooks/useFiles';
import PdfView from '../../services/device/PdfView';
import { useTheme } from '../../styles';
import { Button } from '../ui';
import CannotShow from './CannotShow';
import PageDialog from './PageDialog';
import PasswordPrompt from './PasswordPrompt';
import PdfExtras from './PdfExtras';
import Toolbar from './Toolbar';

// The native view can stay blank without ever reporting an error.
const BLANK_MS = 20_000;

const PdfReader = ({ file, uri }) => {
  const { t } = useTranslation('viewer');
  const { colors } = useTheme();
  const view = useRef(null);
  const [page, setPage] = useRememberedPage(file.fileKey);
  const [pageCount, setPageCount] = useState(0);
  const [problem, setProblem] = useState(null);
  const [password, setPassword] = useState('');
  const [extras, setExtras] = useState(null);
  const [choosing, setChoosing] = useState(false);

  useEffect(() => {
    if (pageCount || problem) return;
    const timer = setTimeout(() => setProblem('unreadable'), BLANK_MS);
    return () => clearTimeout(timer);
  }, [pageCount, problem]);

  const reopen = (withPassword) => {
    setPassword(withPassword);
    setPageCount(0);
    setProblem(null);
  };

  if (problem === 'password') {
    return <PasswordPrompt refused={Boolean(password)} onSubmit={reopen} />;
  }
  if (problem) return <CannotShow onRetry={() => reopen(password)} />;

  const position = t('position', { page, pageCount });
  return (
    <>
      <PdfView
        ref={view}
        uri={uri}
        password={password}
        firstPage={page}
        background={colors.border}
        onLoad={setPageCount}
        onPage={setPage}
        onError={setProblem}
        onExtras={setExtras}
      />
      {extras && <PdfExtras {...extras} onGoToPage={(chosen) => view.current.goToPage(chosen)} />}
      <Toolbar disabled={!pageCount} onZoom={(direction) => view.current.zoom(direction)}>
        <Button
          variant="quiet"
          size="small"
          busy={!pageCount}
          title={pageCount ? position : t('opening')}
          label={pageCount ? t('goTo.open', { page, pageCount }) : undefined}
          onPress={() => setChoosing(true)}
        />
      </Toolbar>
      <PageDialog
        visible={choosing}
        pageCount={pageCount}
        onChoose={(chosen) => view.current.goToPage(chosen)}
        onClose={() => setChoosing(false)}
      />
    </>
  );
};

export default PdfReader;
