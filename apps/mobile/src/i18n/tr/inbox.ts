import type { Translation } from '../translation';

export const inbox: Translation['inbox'] = {
  unread: 'Yeni',
  empty: {
    title: 'Bildirim yok',
    message: 'Size bir görev veya paket atandığında burada görürsünüz.',
    action: 'Görevleri aç',
  },
  field: { notice: 'Bildirim', detail: 'Ayrıntılar', when: 'Zaman' },
  assignedBy: 'Atayan: {{name}}',
  taskAssigned: 'Yeni görev: {{task}}',
  batchAssigned: '{{batch}}: size {{count}} araç atandı',
  batchExtended: '{{batch}}: {{count}} araç daha',
  statusSuperseded: '{{code}} için seçtiğiniz durum değiştirildi',
  supersededBy: 'Siz “{{status}}” seçtiniz. Ardından {{name}} “{{laterStatus}}” seçti.',
  loadHandedOver: 'Kamyonetinize yük devredildi',
  handedOverBy: 'Devreden: {{name}}',
  missingSignalled: 'Kayıp araç {{code}} ortaya çıktı',
  seeWhere: 'Yeni bir yerden sinyal verdi.',
};
