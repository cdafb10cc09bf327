// Metro's inline requires load a module on first use, and RTK Query skips a stored result whose
// endpoint is not injected yet. Every module that defines a query is therefore loaded here.
import '../features/example/exampleApi';
import '../features/games/gamesApi';
import '../features/groups/groupsApi';
import '../features/history/historyApi';
import '../features/home/homeApi';
import '../features/invites/invitesApi';
import '../features/matches/matchesApi';
import '../features/notifications/notificationsApi';
import '../features/payments/paymentsApi';
import '../features/plans/plansApi';
import '../features/stats/statsApi';
