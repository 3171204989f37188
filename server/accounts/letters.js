import { renderLetter } from '../mail/letter.js';
import { translator, wordingIn } from '../platform/i18n.js';

export function invitationLetter({ language, workspace, by, role, url, expiresAt }) {
  const t = translator(language);
  const values = {
    workspace: workspace.name,
    person: by && `${by.displayName} (${by.email})`,
    role: t(`accounts:roles.${role}`),
    date: wordingIn(language).format.day(expiresAt),
  };
  const say = (key) => t(`accounts:invitation.${key}`, values);
  return renderLetter({
    language,
    subject: say('subject'),
    blocks: [
      { text: say(by ? 'fromPerson' : 'fromOperator') },
      { url, label: say('open') },
      { note: say('note') },
    ],
  });
}

export function resetLetter({ language, url }) {
  const say = (key) => translator(language)(`accounts:reset.${key}`);
  return renderLetter({
    language,
    subject: say('subject'),
    blocks: [{ text: say('text') }, { url, label: say('open') }, { note: say('note') }],
  });
}
