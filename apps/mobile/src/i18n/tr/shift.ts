import type { Translation } from '../translation';

export const shift: Translation['shift'] = {
  tasks: '{{count}} görev',
  stops: '{{count}} durak',

  work: 'İşler',
  workOfType: '{{type}} · {{total}}',
  takeOver: 'Başkalarının işini devral',
  takeOverHint: '{{count}} görev, bu planda olmayan kişilerde bekliyor.',
  begun: 'Üstlenilmiş veya başlanmış {{count}} görev olduğu yerde kalır.',
  noWork: {
    title: 'Planlanacak iş yok',
    message: 'Kuralları açın, görevler kendiliğinden oluşsun.',
  },

  crews: 'Mesaideki ekipler',
  noCrews: 'Mesaide kimse yok. Herkes mesaiyi kendi Profil ekranından başlatır.',
  capacity: '{{name}} için en fazla durak',
  capacityHeading: 'En fazla durak',
  load: '{{tasks}} · kapasite {{stops}}',
  plan: 'Rotaları planla',
  planning: 'İşler paylaştırılıyor',

  review: 'Vardiya planı',
  mapLabel: 'Ekiplerin rotaları',
  overCapacity: 'Kapasiteden {{count}} fazla',
  noStops: 'Durak yok',
  nothingReachable: 'Şu an bu işlerin hiçbirine ekip gönderilemiyor.',
  waiting: '{{count}} durak sonraya kaldı',
  waitingHint: 'Plan dolu. En acil işler öne alındı.',
  waitingList: 'Sonraya kalanlar',
  hindered: 'Şu an planlanamayanlar',
  hindrance: {
    in_ride: 'Sürüşte',
    off_the_street: 'Sahadan çekildi',
    missing: 'Kayıp',
    no_position: 'Konum bilinmiyor',
    in_other_batch: 'Başka bir aktif pakette',
  },
  unlisted: 'Daha az acil {{count}} görev listelenmedi.',
  move: '{{code}} için kim gitsin?',
  filled: 'Durak: {{taken}}/{{capacity}}',
  leaveOut: 'Sonraya bırak',
  change: 'Değiştir',
  publish: 'Yayınla',
  published: '{{count}} görev dağıtıldı',
  passedOver: 'Bu arada değişen {{count}} göreve dokunulmadı.',
};
