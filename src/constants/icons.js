// Each icon is imported by path, because Metro does not remove unused exports.
import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faArrowTrendDown } from '@fortawesome/free-solid-svg-icons/faArrowTrendDown';
import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faBatteryHalf } from '@fortawesome/free-solid-svg-icons/faBatteryHalf';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloudBolt } from '@fortawesome/free-solid-svg-icons/faCloudBolt';
import { faCloudRain } from '@fortawesome/free-solid-svg-icons/faCloudRain';
import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faHeadphones } from '@fortawesome/free-solid-svg-icons/faHeadphones';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { faLightbulb } from '@fortawesome/free-solid-svg-icons/faLightbulb';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faSort } from '@fortawesome/free-solid-svg-icons/faSort';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTree } from '@fortawesome/free-solid-svg-icons/faTree';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { faVolumeLow } from '@fortawesome/free-solid-svg-icons/faVolumeLow';
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

export const ICONS = {
  archive: faBoxArchive,
  arrowDown: faArrowDown,
  arrowUp: faArrowUp,
  back: faArrowLeft,
  battery: faBatteryHalf,
  bell: faBell,
  bellOff: faBellSlash,
  billable: faCoins,
  calendar: faCalendarDay,
  chart: faChartSimple,
  check: faCheck,
  checkCircle: faCircleCheck,
  chevronDown: faChevronDown,
  chevronRight: faChevronRight,
  clock: faClock,
  close: faXmark,
  coach: faWandMagicSparkles,
  crown: faCrown,
  document: faFileLines,
  edit: faPen,
  export: faFileExport,
  flame: faFire,
  forest: faTree,
  goal: faBullseye,
  headphones: faHeadphones,
  info: faCircleInfo,
  leaf: faLeaf,
  library: faBookOpen,
  lightbulb: faLightbulb,
  list: faListUl,
  lock: faLock,
  minus: faMinus,
  mug: faMugHot,
  ocean: faWater,
  pause: faPause,
  phone: faMobileScreen,
  play: faPlay,
  plus: faPlus,
  rain: faCloudRain,
  refresh: faArrowsRotate,
  reorder: faSort,
  reset: faRotateLeft,
  restore: faFileImport,
  seedling: faSeedling,
  send: faPaperPlane,
  settings: faGear,
  shield: faShieldHalved,
  skip: faForwardStep,
  sliders: faSliders,
  sun: faSun,
  tag: faTag,
  thunderstorm: faCloudBolt,
  timer: faStopwatch,
  trash: faTrash,
  trendDown: faArrowTrendDown,
  trendUp: faArrowTrendUp,
  trophy: faTrophy,
  volumeHigh: faVolumeHigh,
  volumeLow: faVolumeLow,
  volumeOff: faVolumeXmark,
  warning: faTriangleExclamation,
};
