import type { Translation } from '../translation';

export const history: Translation['history'] = {
  lastDay: 'Son 24 saat',
  mapLabel: 'Bildirilen konumların haritası',
  stay: '{{from}} – {{until}}',
  stoodFor: '{{duration}} durdu',
  earlier: 'Önceki konum',
  later: 'Sonraki konum',
  hint: 'Bir an seçmek için çizgiye veya grafiğe dokunun.',
  batteryChart: 'Batarya başta {{first}}, sonda {{last}}, en düşük {{lowest}}',
  empty: { title: 'Konum yok', message: 'Araç bu sürede konum bildirmedi. Başka bir gün deneyin.' },
};
