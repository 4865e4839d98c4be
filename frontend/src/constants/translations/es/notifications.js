export default {
  list: {
    conjunction: '{{others}} y {{last}}',
    more: '{{moreCount}} más',
  },
  dailySummary: {
    title_one: '{{count}} persona por contactar hoy',
    title_other: '{{count}} personas por contactar hoy',
    body: 'Abre Mi día para ver por quién empezar.',
    restockBody: 'Toca recompra: {{names}}.',
  },
  openApp: {
    title: 'Sigue recibiendo tus avisos',
    body: 'Abre HolaDía para preparar tus próximas dos semanas.',
  },
  expiry: {
    title_one: 'Un lote vence pronto',
    title_other: '{{count}} lotes vencen pronto',
    body_one: '{{names}}: {{count}} unidad vence {{relativeDay}}.',
    body_other: '{{names}}: {{count}} unidades vencen {{relativeDay}}.',
  },
  clientRestock: {
    title: 'Toca recompra',
    body_one: '{{names}} se está quedando sin {{products}}.',
    body_other: '{{names}} se están quedando sin sus productos.',
  },
  ownRestock: {
    title: 'Hora de reponer tus productos',
    body: 'Te estás quedando sin {{products}}.',
  },
  reminder: {
    title: 'Recordatorio',
    contactTitle: 'Recordatorio · {{name}}',
  },
  appointment: {
    title: '{{time}} · Cita',
    contactTitle: '{{time}} · Cita con {{name}}',
  },
};
