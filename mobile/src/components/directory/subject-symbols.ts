import type { TileSymbol } from '@/components/ui';
import * as icons from '@/components/ui/icons';
import type { ToneName } from '@/theme';
import { getToneForName } from '@/theme/name-tone';

// Departments and trades are the chamber's free text, in English or German. The first match wins.
type SymbolRule = [pattern: RegExp, icon: icons.Icon, tone: ToneName];

const DEPARTMENT_RULES: SymbolRule[] = [
  [/international|export|foreign|au(ß|ss)en/i, icons.Globe, 'blue'],
  [/start|succession|growth|gründ|nachfolge/i, icons.Rocket, 'rose'],
  [/tax|financ|fund|steuer|finanz|förder/i, icons.Calculator, 'teal'],
  [/employ|labour|arbeit|sozial|personal/i, icons.Users, 'accent'],
  [/law|legal|recht/i, icons.Scale, 'violet'],
  [/apprentice|training|educat|skill|lehr|bildung/i, icons.GraduationCap, 'amber'],
  [/innovat|digital|techn/i, icons.Lightbulb, 'teal'],
  [/energ|environment|sustain|umwelt|nachhaltig/i, icons.Leaf, 'green'],
  [/touris|retail|handel/i, icons.Store, 'violet'],
  [/transport|logisti|verkehr/i, icons.Truck, 'blue'],
  [/member|service|mitglied/i, icons.Headset, 'amber'],
];

const TRADE_RULES: SymbolRule[] = [
  [/join|carpent|tischl|schrein|zimmer/i, icons.Hammer, 'accent'],
  [/ele[ck]tr/i, icons.Zap, 'amber'],
  [/\bcar\b|vehicle|kfz|auto/i, icons.Car, 'violet'],
  [/plumb|installat|klempn|sanitär/i, icons.Wrench, 'teal'],
  [/bake|bäck|konditor/i, icons.Croissant, 'amber'],
  [/hair|barber|fris(eu|ö)r/i, icons.Scissors, 'rose'],
  [/paint|maler/i, icons.PaintRoller, 'violet'],
  [/restaurant|caf[eé]|cater|gast/i, icons.Utensils, 'green'],
  [/flor|garden|blume|g[aä]rt/i, icons.Flower2, 'rose'],
  [/roof|dach/i, icons.House, 'teal'],
  [/build|construct|\bbau/i, icons.HardHat, 'accent'],
  [/account|buchhalt|steuer/i, icons.Calculator, 'green'],
  [/\bIT\b|software|computer|\bEDV/i, icons.Laptop, 'blue'],
  [/(ph|f)oto/i, icons.Camera, 'blue'],
];

function findSymbol(name: string, rules: SymbolRule[], defaultIcon: icons.Icon): TileSymbol {
  const [, icon = defaultIcon, tone = getToneForName(name)] =
    rules.find(([pattern]) => pattern.test(name)) ?? [];
  return { icon, tone };
}

export function getDepartmentSymbol(department: string): TileSymbol {
  return findSymbol(department, DEPARTMENT_RULES, icons.Briefcase);
}

export function getTradeSymbol(trade = ''): TileSymbol {
  return findSymbol(trade, TRADE_RULES, icons.Building2);
}
