export default {
  'expired-doc': {
    label: 'Verlopen conformiteitsverklaring',
    title: 'Vernieuw de conformiteitsverklaring voor {{code}}',
    reason:
      'Uw eigen herzieningsdatum voor {{name}} is op {{date}} verstreken. De wet kent geen vervaldatum, maar de verklaring moet actueel blijven.',
    reasonUndated:
      'Uw bedrijf heeft de verklaring voor {{name}} als verlopen gemarkeerd. De wet kent geen vervaldatum, maar de verklaring moet actueel blijven.',
    action: 'Open {{code}}',
  },
  'not-recyclable': {
    label: 'Niet recyclebaar op een EU-markt',
    title: 'Plan een recyclebare verpakking voor {{code}}',
    reason:
      '{{name}} is ingedeeld als niet recyclebaar. EU-markten: {{markets}}. De klasse is indicatief totdat de EU haar methode publiceert; zulke verpakkingen zijn op zijn vroegst vanaf 2030 verboden, tenzij ze zijn vrijgesteld.',
    action: 'Open {{code}}',
  },
  'missing-substance-declaration': {
    label: 'Ontbrekende verklaring artikel 5',
    title: 'Voeg een stoffenverklaring toe voor {{code}}',
    reason:
      '{{name}} heeft geen stoffenverklaring. De technische documentatie moet aantonen dat aan artikel 5 is voldaan.',
    reasonParts:
      '{{name}} heeft slechts voor enkele onderdelen een stoffenverklaring. De technische documentatie mist nog bewijs voor: {{parts}}.',
    foodContact:
      'De verpakking komt met voedsel in contact, dus het bewijs moet zware metalen en PFAS omvatten.',
    noFoodContact: 'Het bewijs moet zware metalen omvatten.',
    unknownContact:
      'Het bewijs moet zware metalen omvatten, en ook PFAS als de verpakking met voedsel in contact komt.',
    action: 'Open {{code}}',
  },
  'component-gap': {
    label: 'Open hiaat bij onderdeel',
    ask: {
      title: 'Vraag {{supplier}} naar {{part}}',
      reason: 'Voor dit onderdeel van {{name}} ({{code}}) ontbreekt: {{fields}}.',
      action: 'Vraag leverancier',
    },
    find: {
      title: 'Verzamel de ontbrekende gegevens voor {{part}}',
      reason:
        'Voor dit onderdeel van {{name}} ({{code}}) is geen leverancier bekend en ontbreekt: {{fields}}.',
      action: 'Kies een leverancier',
    },
    waiting: {
      title: 'Wachten op {{supplier}} tot {{date}}',
      reason: 'U hebt gevraagd naar {{part}} in {{name}} ({{code}}). Ontbreekt nog: {{fields}}.',
      action: 'Verzoek openen',
    },
    review: {
      title: 'Beoordeel het antwoord van {{supplier}}',
      reason:
        'Het antwoord over {{part}} in {{name}} ({{code}}) is binnen. Het hiaat blijft open tot het is geaccepteerd.',
      action: 'Antwoord lezen',
    },
    shared_one: 'Het onderdeel houdt {{count, number}} SKU op.',
    shared_other:
      'Het onderdeel houdt {{count, number}} SKU’s op, en één antwoord geldt voor allemaal.',
  },
  'upcoming-deadline': {
    label: 'Termijn binnen 30 dagen',
    title: 'Binnenkort: {{title}}',
    reason: 'De datum is {{date}}. Geldt voor: {{binds}}.',
    reasonConditional:
      'De datum is op zijn vroegst {{date}} en schuift op als de vereiste EU-handeling te laat komt. Geldt voor: {{binds}}.',
    action: 'Termijn bekijken',
  },
  'doc-not-issued': {
    label_one: '{{count, number}} SKU heeft geen afgegeven conformiteitsverklaring',
    label_other: '{{count, number}} SKU’s hebben geen afgegeven conformiteitsverklaring',
  },
  'doc-lapsing': {
    label_one: '{{count, number}} conformiteitsverklaring verloopt binnen 30 dagen',
    label_other: '{{count, number}} conformiteitsverklaringen verlopen binnen 30 dagen',
  },
  'not-graded': {
    label_one: '{{count, number}} SKU heeft geen recyclebaarheidsklasse',
    label_other: '{{count, number}} SKU’s hebben geen recyclebaarheidsklasse',
  },
  none: {
    title: 'Niets te doen',
    reason: 'Geen van de vijf regels vindt iets om te doen.',
    reasonAdvisories:
      'Geen van de vijf regels vindt iets om te doen, maar de punten hieronder vragen nog uw aandacht.',
    reasonEmpty: 'Deze werkruimte heeft nog geen SKU’s om te beoordelen.',
  },
  fields: {
    heavy_metals: 'zware metalen',
    pfas: 'PFAS',
    recycled_content: 'gehalte aan gerecycled materiaal',
    weight: 'gewicht',
    material_composition: 'materiaalsamenstelling',
    recyclability_evidence: 'bewijs van recyclebaarheid',
    food_contact_declaration: 'voedselcontactverklaring',
  },
};
