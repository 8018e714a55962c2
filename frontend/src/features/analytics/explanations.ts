export const EXPLANATIONS = {
  fitness:
    'Your daily load, averaged over about six weeks (CTL). It rises slowly as you train and falls slowly when you rest.',
  fatigue: 'Your daily load, averaged over about one week (ATL). It rises and falls quickly.',
  form: 'Yesterday’s fitness minus yesterday’s fatigue (TSB). Below zero you are tired and building; above zero you are fresh. Most people race best between +5 and +25.',
  ramp: 'How much fitness has changed in the last 7 days. More than 8 a week is flagged, because few can keep that up.',
  risk: 'The mean load of the last 7 days over that of the last 28. Below 0.8 is low, 0.8 to 1.3 optimal, up to 1.5 elevated, and above that high. It describes a change in load, and is no diagnosis.',
  vo2max:
    'An estimate of how much oxygen you can use, from your best 5 minutes of cycling power in the last 90 days and your weight on that day. Without an all-out effort it reads low.',
  criticalPower:
    'The power that you can hold for a long time without tiring quickly, fitted to your best efforts from 3 to 20 minutes. It is usually a little above FTP.',
  wPrime:
    'The work that you can do above critical power before you must ease off. 20 kJ is 100 W over it for 200 seconds.',
};
