import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import AppWindow from 'lucide-react-native/icons/app-window';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import Ban from 'lucide-react-native/icons/ban';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Cloud from 'lucide-react-native/icons/cloud';
import Code from 'lucide-react-native/icons/code';
import Cookie from 'lucide-react-native/icons/cookie';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Delete from 'lucide-react-native/icons/delete';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Globe from 'lucide-react-native/icons/globe';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Menu from 'lucide-react-native/icons/menu';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Minus from 'lucide-react-native/icons/minus';
import Monitor from 'lucide-react-native/icons/monitor';
import Music from 'lucide-react-native/icons/music';
import Network from 'lucide-react-native/icons/network';
import Palette from 'lucide-react-native/icons/palette';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Rows2 from 'lucide-react-native/icons/rows-2';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Star from 'lucide-react-native/icons/star';
import TextSearch from 'lucide-react-native/icons/text-search';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';

/** Every icon, by what it means here. They are imported singly, as the package's index adds 1.9 MB. */
export const ICONS = {
    add: Plus,
    alert: TriangleAlert,
    appearance: Palette,
    archive: FileArchive,
    assistant: Sparkles,
    back: ChevronLeft,
    backgroundTab: CopyPlus,
    backspace: Delete,
    battery: BatteryLow,
    block: Ban,
    bookmark: Bookmark,
    camera: Camera,
    chats: MessagesSquare,
    check: Check,
    close: X,
    cloud: Cloud,
    code: Code,
    connections: Network,
    cookie: Cookie,
    copy: Copy,
    delete: Trash,
    desktop: Monitor,
    down: ChevronDown,
    download: Download,
    drag: GripVertical,
    edit: PenLine,
    external: ExternalLink,
    file: FileText,
    fill: ArrowUpLeft,
    find: TextSearch,
    fingerprint: FingerprintPattern,
    folder: Folder,
    forward: ChevronRight,
    globe: Globe,
    group: Layers,
    history: History,
    home: House,
    image: Image,
    incognito: VenetianMask,
    info: Info,
    key: KeyRound,
    link: Link,
    list: List,
    location: MapPin,
    lock: Lock,
    logo: Wind,
    menu: Menu,
    microphone: Mic,
    more: Ellipsis,
    music: Music,
    narrow: Minimize2,
    newFolder: FolderPlus,
    newTab: SquarePlus,
    offline: WifiOff,
    paste: ClipboardPaste,
    pause: Pause,
    phone: Smartphone,
    pick: Crosshair,
    play: Play,
    popup: AppWindow,
    reader: BookOpen,
    reload: RotateCw,
    remove: Minus,
    repair: Wrench,
    scan: ScanLine,
    search: Search,
    send: ArrowUp,
    settings: Settings,
    share: Share2,
    shield: ShieldCheck,
    shieldOff: ShieldOff,
    shortcuts: LayoutGrid,
    skipBack: SkipBack,
    skipForward: SkipForward,
    sliders: SlidersHorizontal,
    speak: Volume2,
    split: Rows2,
    star: Star,
    stop: CircleStop,
    statistics: ChartColumn,
    tabs: Square,
    test: FlaskConical,
    textSize: ALargeSmall,
    timer: Timer,
    toolbar: PanelBottom,
    torch: Flashlight,
    unlocked: LockOpen,
    up: ChevronUp,
    update: RefreshCw,
    upload: Upload,
    video: Film,
    widen: Maximize2,
    wifi: Wifi,
};

export type IconName = keyof typeof ICONS;
