export default {
  'expired-doc': {
    label: 'Declaração de conformidade expirada',
    title: 'Renove a declaração de conformidade de {{code}}',
    reason:
      'A data de revisão que definiu para {{name}} passou em {{date}}. A lei não fixa validade, mas a declaração tem de ser mantida atualizada.',
    reasonUndated:
      'A sua empresa marcou a declaração de {{name}} como expirada. A lei não fixa validade, mas a declaração tem de ser mantida atualizada.',
    action: 'Abrir {{code}}',
  },
  'not-recyclable': {
    label: 'Não reciclável num mercado da UE',
    title: 'Planeie uma embalagem reciclável para {{code}}',
    reason:
      '{{name}} tem a classificação de não reciclável. Os seus mercados da UE: {{markets}}. A classe é indicativa até a UE publicar o seu método; salvo isenção, estas embalagens serão proibidas, mas não antes de 2030.',
    action: 'Abrir {{code}}',
  },
  'missing-substance-declaration': {
    label: 'Falta a declaração do artigo 5.º',
    title: 'Adicione uma declaração de substâncias para {{code}}',
    reason:
      '{{name}} não tem declaração de substâncias. A documentação técnica tem de demonstrar o cumprimento do artigo 5.º.',
    reasonParts:
      '{{name}} só tem declarações de substâncias para algumas das suas peças. A documentação técnica ainda precisa de provas para: {{parts}}.',
    foodContact:
      'A embalagem está em contacto com alimentos, pelo que as provas têm de abranger metais pesados e PFAS.',
    noFoodContact: 'As provas têm de abranger os metais pesados.',
    unknownContact:
      'As provas têm de abranger os metais pesados, e também as PFAS se a embalagem estiver em contacto com alimentos.',
    action: 'Abrir {{code}}',
  },
  'component-gap': {
    label: 'Lacuna em aberto num componente',
    ask: {
      title: 'Pergunte a {{supplier}} sobre {{part}}',
      reason: 'A esta peça de {{name}} ({{code}}) falta: {{fields}}.',
      action: 'Pedir ao fornecedor',
    },
    find: {
      title: 'Obtenha os dados em falta de {{part}}',
      reason:
        'Esta peça de {{name}} ({{code}}) não tem fornecedor registado, e falta-lhe: {{fields}}.',
      action: 'Escolher um fornecedor',
    },
    waiting: {
      title: 'A aguardar {{supplier}} até {{date}}',
      reason: 'Perguntou sobre {{part}} de {{name}} ({{code}}). Ainda falta: {{fields}}.',
      action: 'Abrir o pedido',
    },
    review: {
      title: 'Analise a resposta de {{supplier}}',
      reason:
        'Chegou a resposta sobre {{part}} de {{name}} ({{code}}). A lacuna fica em aberto até a resposta ser aceite.',
      action: 'Ler a resposta',
    },
    shared_one: 'A peça bloqueia {{count, number}} SKU.',
    shared_other: 'A peça bloqueia {{count, number}} SKU, e uma resposta serve para todos.',
  },
  'upcoming-deadline': {
    label: 'Prazo nos próximos 30 dias',
    title: 'Em breve: {{title}}',
    reason: 'A data é {{date}}. Vincula: {{binds}}.',
    reasonConditional:
      'A data nunca será antes de {{date}}: é adiada se o ato da UE de que depende se atrasar. Vincula: {{binds}}.',
    action: 'Ver o prazo',
  },
  'doc-not-issued': {
    label_one: '{{count, number}} SKU não tem declaração de conformidade emitida',
    label_other: '{{count, number}} SKU não têm declaração de conformidade emitida',
  },
  'doc-lapsing': {
    label_one: '{{count, number}} declaração de conformidade expira nos próximos 30 dias',
    label_other: '{{count, number}} declarações de conformidade expiram nos próximos 30 dias',
  },
  'not-graded': {
    label_one: '{{count, number}} SKU não tem classe de reciclabilidade',
    label_other: '{{count, number}} SKU não têm classe de reciclabilidade',
  },
  none: {
    title: 'Nada pendente',
    reason: 'Nenhuma das cinco regras encontra algo a fazer.',
    reasonAdvisories:
      'Nenhuma das cinco regras encontra algo a fazer, mas os pontos abaixo ainda requerem a sua atenção.',
    reasonEmpty: 'Este espaço de trabalho ainda não tem SKU para avaliar.',
  },
  fields: {
    heavy_metals: 'metais pesados',
    pfas: 'PFAS',
    recycled_content: 'teor de material reciclado',
    weight: 'peso',
    material_composition: 'composição dos materiais',
    recyclability_evidence: 'provas de reciclabilidade',
    food_contact_declaration: 'declaração de contacto alimentar',
  },
};
