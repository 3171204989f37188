export default {
  'expired-doc': {
    label: 'Declaración de conformidad caducada',
    title: 'Renueve la declaración de conformidad de {{code}}',
    reason:
      'La fecha de revisión que usted fijó para {{name}} venció el {{date}}. La ley no fija caducidad, pero la declaración debe mantenerse actualizada.',
    reasonUndated:
      'Su empresa ha marcado como caducada la declaración de {{name}}. La ley no fija caducidad, pero la declaración debe mantenerse actualizada.',
    action: 'Abrir {{code}}',
  },
  'not-recyclable': {
    label: 'No reciclable en un mercado de la UE',
    title: 'Planifique un envase reciclable para {{code}}',
    reason:
      '{{name}} está clasificado como no reciclable. Sus mercados de la UE: {{markets}}. El grado es orientativo hasta que la UE publique su método; salvo exención, estos envases se prohíben a partir de 2030 como muy pronto.',
    action: 'Abrir {{code}}',
  },
  'missing-substance-declaration': {
    label: 'Falta la declaración del artículo 5',
    title: 'Añada una declaración de sustancias para {{code}}',
    reason:
      '{{name}} no tiene declaración de sustancias. Su documentación técnica debe demostrar que cumple el artículo 5.',
    reasonParts:
      '{{name}} solo tiene declaraciones de sustancias de algunas de sus piezas. Su documentación técnica aún necesita pruebas de: {{parts}}.',
    foodContact:
      'El envase está en contacto con alimentos, por lo que las pruebas deben cubrir metales pesados y PFAS.',
    noFoodContact: 'Las pruebas deben cubrir los metales pesados.',
    unknownContact:
      'Las pruebas deben cubrir los metales pesados, y también las PFAS si el envase está en contacto con alimentos.',
    action: 'Abrir {{code}}',
  },
  'component-gap': {
    label: 'Carencia pendiente en un componente',
    ask: {
      title: 'Pregunte a {{supplier}} por {{part}}',
      reason: 'A esta pieza de {{name}} ({{code}}) le falta: {{fields}}.',
      action: 'Pedir al proveedor',
    },
    find: {
      title: 'Obtenga los datos que faltan de {{part}}',
      reason:
        'Esta pieza de {{name}} ({{code}}) no tiene proveedor registrado, y le falta: {{fields}}.',
      action: 'Elegir un proveedor',
    },
    waiting: {
      title: 'A la espera de {{supplier}} hasta el {{date}}',
      reason: 'Preguntó por {{part}} de {{name}} ({{code}}). Aún falta: {{fields}}.',
      action: 'Abrir la solicitud',
    },
    review: {
      title: 'Revise la respuesta de {{supplier}}',
      reason:
        'Ha llegado la respuesta sobre {{part}} de {{name}} ({{code}}). La carencia sigue pendiente hasta que se acepte.',
      action: 'Leer la respuesta',
    },
    shared_one: 'La pieza bloquea {{count, number}} SKU.',
    shared_other: 'La pieza bloquea {{count, number}} SKU, y una respuesta sirve para todos.',
  },
  'upcoming-deadline': {
    label: 'Plazo en los próximos 30 días',
    title: 'Próximamente: {{title}}',
    reason: 'La fecha es el {{date}}. Obliga a: {{binds}}.',
    reasonConditional:
      'La fecha es el {{date}} como muy pronto: se aplaza si se retrasa el acto de la UE del que depende. Obliga a: {{binds}}.',
    action: 'Ver el plazo',
  },
  'doc-not-issued': {
    label_one: '{{count, number}} SKU no tiene declaración de conformidad emitida',
    label_other: '{{count, number}} SKU no tienen declaración de conformidad emitida',
  },
  'doc-lapsing': {
    label_one: '{{count, number}} declaración de conformidad caduca en los próximos 30 días',
    label_other: '{{count, number}} declaraciones de conformidad caducan en los próximos 30 días',
  },
  'not-graded': {
    label_one: '{{count, number}} SKU no tiene grado de reciclabilidad',
    label_other: '{{count, number}} SKU no tienen grado de reciclabilidad',
  },
  none: {
    title: 'Nada pendiente',
    reason: 'Ninguna de las cinco reglas detecta nada que hacer.',
    reasonAdvisories:
      'Ninguna de las cinco reglas detecta nada que hacer, pero los puntos siguientes aún requieren su atención.',
    reasonEmpty: 'Este espacio de trabajo aún no tiene SKU que evaluar.',
  },
  fields: {
    heavy_metals: 'metales pesados',
    pfas: 'PFAS',
    recycled_content: 'contenido reciclado',
    weight: 'peso',
    material_composition: 'composición de materiales',
    recyclability_evidence: 'pruebas de reciclabilidad',
    food_contact_declaration: 'declaración de contacto alimentario',
  },
};
