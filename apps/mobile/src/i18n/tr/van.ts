import type { Translation } from '../translation';

export const van: Translation['van'] = {
  count: '{{count}} araç yüklü',
  empty: {
    title: 'Kamyonetiniz boş',
    message: 'Topladığınız araçlar, okutup indirene veya devredene kadar burada kalır.',
  },
  scanOut: 'Okut ve indir',
  load: 'Depodan yükle',
  scan: {
    title: 'Yükle veya indir',
    where: 'Araçların gideceği yer',
    to: { depot: 'Depo', street: 'Saha', van: 'Kamyonet' },
    hint: {
      depot: 'Okuttuğunuz her araç, toplanmış olarak depoda kalır.',
      street: 'Okuttuğunuz her araç hizmete döner.',
      van: 'Okuttuğunuz her toplanmış araç yükünüze eklenir.',
    },
    done: { depot: '{{code}} depoda', street: '{{code}} sahada', van: '{{code}} kamyonetinizde' },
    onBoard: 'Yüklü araçlar',
  },
  moved: { depot: 'Depoya bırakıldı', street: 'Sahaya bırakıldı', van: 'Kamyonete yüklendi' },
  movedToVanOf: 'Kamyonetine alan: {{name}}',
  atDepot: 'Depoda',
  handover: {
    action: 'Devret',
    title_one: 'Bu aracı kim devralacak?',
    title: 'Bu {{count}} aracı kim devralacak?',
    done: 'Yük devredildi',
    queued: 'Devredildi',
  },
  signingOut: 'Kamyonetinizde hâlâ {{count}} araç var. Önce indirin veya devredin.',
  leaving: {
    title: 'Sizde hâlâ {{count}} araç var',
    message: 'Yükünüzü indirin veya devredin. O zamana kadar ekip lideriniz araçları yolda görür.',
    dropOff: 'İndir',
    keep: 'Mesaiyi yükle birlikte bitir',
    finish: 'Mesaiyi bitir',
  },
};
