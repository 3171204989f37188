export default {
  'expired-doc': {
    label: 'Abgelaufene Konformitätserklärung',
    title: 'Konformitätserklärung für {{code}} erneuern',
    reason:
      'Ihr eigener Prüftermin für {{name}} ist am {{date}} verstrichen. Das Gesetz sieht kein Ablaufdatum vor, die Erklärung muss aber aktuell gehalten werden.',
    reasonUndated:
      'Ihr Unternehmen hat die Erklärung für {{name}} als abgelaufen markiert. Das Gesetz sieht kein Ablaufdatum vor, die Erklärung muss aber aktuell gehalten werden.',
    action: '{{code}} öffnen',
  },
  'not-recyclable': {
    label: 'Nicht recyclingfähig auf einem EU-Markt',
    title: 'Recyclingfähige Verpackung für {{code}} planen',
    reason:
      '{{name}} ist als nicht recyclingfähig eingestuft. EU-Märkte: {{markets}}. Die Stufe ist ein Richtwert, bis die EU ihre Methode veröffentlicht; solche Verpackungen sind frühestens ab 2030 verboten, sofern keine Ausnahme gilt.',
    action: '{{code}} öffnen',
  },
  'missing-substance-declaration': {
    label: 'Fehlende Erklärung zu Artikel 5',
    title: 'Stofferklärung für {{code}} hinzufügen',
    reason:
      'Für {{name}} fehlt die Stofferklärung. Die technische Dokumentation muss belegen, dass Artikel 5 eingehalten ist.',
    reasonParts:
      '{{name}} hat nur für einige Teile Stofferklärungen. Die technische Dokumentation braucht noch Nachweise für: {{parts}}.',
    foodContact:
      'Die Verpackung hat Lebensmittelkontakt, daher muss der Nachweis Schwermetalle und PFAS abdecken.',
    noFoodContact: 'Der Nachweis muss Schwermetalle abdecken.',
    unknownContact: 'Der Nachweis muss Schwermetalle abdecken, bei Lebensmittelkontakt auch PFAS.',
    action: '{{code}} öffnen',
  },
  'component-gap': {
    label: 'Offene Datenlücke bei einem Bestandteil',
    ask: {
      title: '{{supplier}} zu {{part}} anfragen',
      reason: 'Für diesen Teil von {{name}} ({{code}}) fehlt: {{fields}}.',
      action: 'Lieferant anfragen',
    },
    find: {
      title: 'Fehlende Daten für {{part}} beschaffen',
      reason:
        'Für diesen Teil von {{name}} ({{code}}) ist kein Lieferant hinterlegt, und es fehlt: {{fields}}.',
      action: 'Lieferant wählen',
    },
    waiting: {
      title: 'Warten auf {{supplier}} bis {{date}}',
      reason: 'Sie haben zu {{part}} in {{name}} ({{code}}) angefragt. Es fehlt noch: {{fields}}.',
      action: 'Anfrage öffnen',
    },
    review: {
      title: 'Antwort von {{supplier}} prüfen',
      reason:
        'Die Antwort zu {{part}} in {{name}} ({{code}}) ist eingegangen. Die Lücke bleibt offen, bis die Antwort angenommen ist.',
      action: 'Antwort lesen',
    },
    shared_one: 'Das Teil hält {{count, number}} SKU auf.',
    shared_other: 'Das Teil hält {{count, number}} SKUs auf, und eine Antwort gilt für alle.',
  },
  'upcoming-deadline': {
    label: 'Frist innerhalb von 30 Tagen',
    title: 'Demnächst: {{title}}',
    reason: 'Stichtag: {{date}}. Verpflichtet sind: {{binds}}.',
    reasonConditional:
      'Stichtag ist frühestens der {{date}}: Er verschiebt sich, wenn sich der zugrunde liegende EU-Rechtsakt verspätet. Verpflichtet sind: {{binds}}.',
    action: 'Frist ansehen',
  },
  'doc-not-issued': {
    label_one: '{{count, number}} SKU hat keine ausgestellte Konformitätserklärung',
    label_other: '{{count, number}} SKUs haben keine ausgestellte Konformitätserklärung',
  },
  'doc-lapsing': {
    label_one: '{{count, number}} Konformitätserklärung läuft innerhalb von 30 Tagen ab',
    label_other: '{{count, number}} Konformitätserklärungen laufen innerhalb von 30 Tagen ab',
  },
  'not-graded': {
    label_one: '{{count, number}} SKU hat keine Recyclingfähigkeitsstufe',
    label_other: '{{count, number}} SKUs haben keine Recyclingfähigkeitsstufe',
  },
  none: {
    title: 'Nichts fällig',
    reason: 'Keine der fünf Regeln findet etwas zu tun.',
    reasonAdvisories:
      'Keine der fünf Regeln findet etwas zu tun, aber um die Punkte unten müssen Sie sich noch kümmern.',
    reasonEmpty: 'Dieser Arbeitsbereich hat noch keine SKUs zum Bewerten.',
  },
  fields: {
    heavy_metals: 'Schwermetalle',
    pfas: 'PFAS',
    recycled_content: 'Rezyklatanteil',
    weight: 'Gewicht',
    material_composition: 'Materialzusammensetzung',
    recyclability_evidence: 'Nachweis der Recyclingfähigkeit',
    food_contact_declaration: 'Erklärung zum Lebensmittelkontakt',
  },
};
