/**
 * The kind of alert that device `v` wants for deal `d` through favorite `f`,
 * or null for none. It is asked when the alert is made and when it is pushed.
 */
export const WANTED_KIND = `
  case when f.alerts_on and d.size_band::text = any(f.size_bands)
            and not d.cancelled then
    case when d.is_record and v.notify_record then 'record'
         when v.notify_new_deal then 'newDeal' end
  end`;
