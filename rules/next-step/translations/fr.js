export default {
  'expired-doc': {
    label: 'Déclaration de conformité expirée',
    title: 'Renouveler la déclaration de conformité de {{code}}',
    reason:
      'Votre propre date de réexamen pour {{name}} était le {{date}}. La loi ne fixe pas d’expiration, mais la déclaration doit être tenue à jour.',
    reasonUndated:
      'Votre entreprise a marqué la déclaration de {{name}} comme expirée. La loi ne fixe pas d’expiration, mais la déclaration doit être tenue à jour.',
    action: 'Ouvrir {{code}}',
  },
  'not-recyclable': {
    label: 'Non recyclable sur un marché de l’UE',
    title: 'Prévoir un emballage recyclable pour {{code}}',
    reason:
      '{{name}} est classé non recyclable. Ses marchés dans l’UE : {{markets}}. La classe est indicative tant que l’UE n’a pas publié sa méthode ; sauf exemption, ces emballages seront interdits au plus tôt en 2030.',
    action: 'Ouvrir {{code}}',
  },
  'missing-substance-declaration': {
    label: 'Déclaration article 5 manquante',
    title: 'Ajouter une déclaration de substances pour {{code}}',
    reason:
      '{{name}} n’a pas de déclaration de substances. Sa documentation technique doit démontrer le respect de l’article 5.',
    reasonParts:
      '{{name}} n’a de déclarations de substances que pour certains composants. Sa documentation technique nécessite encore des preuves pour : {{parts}}.',
    foodContact:
      'L’emballage est en contact avec des denrées alimentaires : les preuves doivent couvrir les métaux lourds et les PFAS.',
    noFoodContact: 'Les preuves doivent couvrir les métaux lourds.',
    unknownContact:
      'Les preuves doivent couvrir les métaux lourds, ainsi que les PFAS en cas de contact alimentaire.',
    action: 'Ouvrir {{code}}',
  },
  'component-gap': {
    label: 'Lacune sur un composant',
    ask: {
      title: 'Interroger {{supplier}} sur {{part}}',
      reason: 'Il manque pour ce composant de {{name}} ({{code}}) : {{fields}}.',
      action: 'Demander au fournisseur',
    },
    find: {
      title: 'Obtenir les données manquantes pour {{part}}',
      reason:
        'Ce composant de {{name}} ({{code}}) n’a pas de fournisseur enregistré, et il lui manque : {{fields}}.',
      action: 'Choisir un fournisseur',
    },
    waiting: {
      title: 'En attente de {{supplier}} jusqu’au {{date}}',
      reason:
        'Votre demande porte sur {{part}} dans {{name}} ({{code}}). Il manque encore : {{fields}}.',
      action: 'Ouvrir la demande',
    },
    review: {
      title: 'Examiner la réponse de {{supplier}}',
      reason:
        'La réponse sur {{part}} dans {{name}} ({{code}}) est arrivée. La lacune demeure tant que la réponse n’est pas acceptée.',
      action: 'Lire la réponse',
    },
    shared_one: 'Ce composant bloque {{count, number}} SKU.',
    shared_other: 'Ce composant bloque {{count, number}} SKU, et une seule réponse vaut pour tous.',
  },
  'upcoming-deadline': {
    label: 'Échéance sous 30 jours',
    title: 'À venir : {{title}}',
    reason: 'La date est le {{date}}. S’impose à : {{binds}}.',
    reasonConditional:
      'La date est le {{date}} au plus tôt : elle est reportée si l’acte de l’UE dont elle dépend est en retard. S’impose à : {{binds}}.',
    action: 'Voir l’échéance',
  },
  'doc-not-issued': {
    label_one: '{{count, number}} SKU n’a pas de déclaration de conformité émise',
    label_other: '{{count, number}} SKU n’ont pas de déclaration de conformité émise',
  },
  'doc-lapsing': {
    label_one: '{{count, number}} déclaration de conformité expire sous 30 jours',
    label_other: '{{count, number}} déclarations de conformité expirent sous 30 jours',
  },
  'not-graded': {
    label_one: '{{count, number}} SKU n’a pas de classe de recyclabilité',
    label_other: '{{count, number}} SKU n’ont pas de classe de recyclabilité',
  },
  none: {
    title: 'Rien à faire',
    reason: 'Aucune des cinq règles ne relève d’action à mener.',
    reasonAdvisories:
      'Aucune des cinq règles ne relève d’action à mener, mais les points ci-dessous demandent votre attention.',
    reasonEmpty: 'Cet espace de travail n’a pas encore de SKU à évaluer.',
  },
  fields: {
    heavy_metals: 'métaux lourds',
    pfas: 'PFAS',
    recycled_content: 'contenu recyclé',
    weight: 'poids',
    material_composition: 'composition des matériaux',
    recyclability_evidence: 'preuve de recyclabilité',
    food_contact_declaration: 'déclaration de contact alimentaire',
  },
};
