/** Where upkeep intervals and typical lives were read. */
export const UPKEEP_SOURCES = {
  fireDepartment: [
    'maker',
    'Poulsbo Fire Department',
    'https://poulsbofire.org/smoke-detectors/',
  ],
  alarmLives: [
    'maker',
    'San Juan Island Fire and Rescue, citing NFPA',
    'https://sjifire.org/services/fire-alarms',
  ],
  sumpCare: [
    'trade',
    'Lester’s Plumbing',
    'http://lestersplumbing.com/how-to-maintain-your-sump-pump/',
  ],
  sumpLife: [
    'trade',
    'Ravinia Plumbing',
    'https://raviniaplumbing.com/blog/nothing-lasts-forever/',
  ],
  softenerSalt: [
    'trade',
    'Culligan of Santa Rosa',
    'https://culligansantarosa.com/why-its-important-to-add-salt-to-your-water-softener-on-time',
  ],
  softenerTank: [
    'trade',
    'Praz Pure Water',
    'https://prazpurewater.com/?p=12818',
  ],
  whirlpoolWasherCare: [
    'maker',
    'Whirlpool washer use and care guide',
    'https://www.manualslib.com/manual/1198517/Whirlpool-3lwtw4740yq.html?page=10',
  ],
  applianceCare: [
    'trade',
    'FixDaddy appliance repair',
    'https://www.fixdaddy.us/blog/how-to-maintain-your-home-appliances-room-by-room/',
  ],
  zephyrHoods: [
    'maker',
    'Zephyr',
    'https://helpcenter.zephyronline.com/hc/en-us/articles/17997963529357-How-To-Maintain-Your-Range-Hood',
  ],
  openerChecks: [
    'trade',
    'Sterling Door',
    'https://sterlingdoorllc.com/?p=4616',
  ],
  roofChecks: [
    'trade',
    'Tri-State Service Group, citing the National Roofing Contractors Association',
    'http://tri-stateservicegroup.com/inspections-help-extend-the-service-life-of-your-roof/',
  ],
  seasonalChores: [
    'trade',
    'RISMedia, citing Better Homes & Gardens',
    'http://rismedia.com/2017/08/24/home-maintenance-seasonal-checklist/',
  ],
  monthlyChores: [
    'trade',
    'Hennessey Home Team',
    'https://www.hennesseyhometeam.com/protect-your-investment-with-this-check-list',
  ],
  inspectorChores: [
    'trade',
    'InspectMT home inspectors',
    'https://www.inspectmt.com/checklists-for-the-seasons/',
  ],
  autumnChores: [
    'weak',
    'Home maintenance schedules',
    'https://github.com/magic-context/hugo-home-manager/blob/HEAD/content/knowledge/maintenance-schedules.md',
  ],
  poolCare: [
    'trade',
    'Waterscapes Pools',
    'https://waterscapespools.com/essential-guide-to-pool-equipment-maintenance/',
  ],
  poolLives: [
    'trade',
    'Heritage Pools',
    'https://swimhere.com/self-help-library/how-long-does-pool-equipment-last',
  ],
  poolCleanerLife: [
    'trade',
    'Poseidon Pool Services',
    'https://poseidonpoolservices.net/how-long-does-pool-equipment-last/',
  ],
  spaCare: [
    'trade',
    'Tampa Bay Spa Pros',
    'https://tampabayspapros.com/?p=572',
  ],
  solarCare: [
    'trade',
    'OSA Power',
    'https://osapower.com/maintenance-and-warranty/',
  ],
  solarLives: [
    'trade',
    'Times Solar',
    'https://times.solar/lifespan-of-solar-pv-system',
  ],
  septicCare: [
    'maker',
    'City of Oviedo',
    'https://cityofoviedo.net/CivicAlerts.aspx?AID=240',
  ],
  wellCheck: [
    'trade',
    'WaterWorld, citing the National Ground Water Association',
    'https://www.waterworld.com/residential-commercial/press-release/14307044/ngwa-urges-private-well-owns-have-systems-inspected',
  ],
  chimneyCheck: [
    'trade',
    'A fire department, citing NFPA 211',
    'https://www.mwspfire.us/chimney-maintenance',
  ],
  osmosisFilters: [
    'trade',
    'HQ Plumbing & Air',
    'https://hqplumbingandair.com/resources/faqs/reverse-osmosis-filter-replacement-maintenance',
  ],
  houseFilters: ['weak', 'PickComfort', 'https://www.pickcomfort.com/?p=6000'],
  miniSplitCare: [
    'trade',
    'PexSupply',
    'http://pexsupply.blogspot.com/2011/07/maintaining-your-mini-split_9831.html',
  ],
  coolingFilters: [
    'trade',
    'Greenability, citing the Department of Energy',
    'https://greenabilitymagazine.com/change-your-air-filter-to-breath-easy-and-save-money/',
  ],
  ventilatorCare: [
    'trade',
    'Reuben’s Home Inspection Blog',
    'http://inspectorreuben.activerain.com/post/1396662/hrvs--part-2-of-3--maintenance---operation',
  ],
  engineCare: [
    'trade',
    'Green Industry Pros, citing Briggs & Stratton and Kohler',
    'https://www.greenindustrypros.com/mowing-maintenance/engines-parts-shop-equipment/article/21128974/tips-on-small-engine-maintenance',
  ],
  generacSchedule: [
    'trade',
    'Brackett service tool, citing Generac’s manuals',
    'https://github.com/Marcus-71/brackett-service-tool/blob/HEAD/generators.js',
  ],
  standbyLife: [
    'trade',
    'Keefe’s',
    'https://www.keefes.com/how-long-does-a-standby-generator-last/',
  ],
  portableLife: [
    'weak',
    'Angus Post',
    'https://anguspost.com/how-long-do-home-generators-last',
  ],
  componentLives: [
    'trade',
    'Builder Buddy Inspections',
    'https://builderbuddyonline.com/after-inspections/typical-service-life-of-components-of-home/',
  ],
  productLives: [
    'trade',
    'ATD Home Inspection',
    'https://www.atdhomeinspection.com/advice/average-product-life/',
  ],
  makersLives: [
    'trade',
    'GRS Inspections',
    'https://grsinspections.com/life-span/',
  ],
  exchangerLife: [
    'trade',
    'ThingsLast, citing InterNACHI',
    'https://www.thingslast.com/home-components',
  ],
  airHandlerLife: [
    'trade',
    'Vantage home inspectors',
    'https://www.vantagelex.com/the-clock-is-ticking-component-life-expectancy-in-your-home',
  ],
  roofLives: [
    'weak',
    'Home systems guide',
    'https://github.com/ttravj/bainbridge-re-platform/blob/HEAD/skills/property-knowledge/references/home-systems-guide.md',
  ],
  softenerLife: [
    'trade',
    'Water Connection',
    'https://www.waterconnection.com/how-long-do-water-softeners-last/',
  ],
  dehumidifierCare: [
    'trade',
    'Dehumidifier King',
    'https://dehumidifierking.com/how-to-clean-a-dehumidifier-filter/',
  ],
  poolHeaterCare: [
    'trade',
    'Clean Waves Pools',
    'https://cleanwavespools.com/knowledgebase/pool-maintenance/pool-heater-maintenance',
  ],
  exhaustFanCare: [
    'trade',
    'West Bay Mechanical',
    'https://www.westbaymechanical.com/post/how-to-maintain-and-clean-bathroom-exhaust-fans',
  ],
  grillCare: [
    'trade',
    'A public health department’s grill safety checks',
    'http://stegencohealth.org/front-page-news-items/1480-time-to-do-safety-checks-for-the-outdoor-grill',
  ],
  inverterCare: [
    'trade',
    'Sunflx inverter manual',
    'https://www.easymanua.ls/sunflx/sei-8k-sp/manual?p=52',
  ],
  cooktopCare: [
    'trade',
    'Home Preservation Manual',
    'https://homepreservationmanual.com/appliances/cooktops',
  ],
} as const;
