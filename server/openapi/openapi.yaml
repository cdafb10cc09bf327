openapi: 3.1.0
info:
  title: Toli API
  version: 1.0.0
  description: |
    Amounts are integer paise and times are ISO 8601. The client generates the UUID of everything
    that it creates. A write that repeats an `Idempotency-Key` changes nothing and returns the
    current state. Errors are `{ code, message, details }`.
servers:
  - url: /
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }
paths:
  /me:
    $ref: './account.yaml#/paths/~1me'
  /auth/code:
    $ref: './auth.yaml#/paths/~1auth~1code'
  /auth/verify:
    $ref: './auth.yaml#/paths/~1auth~1verify'
  /auth/session:
    $ref: './auth.yaml#/paths/~1auth~1session'
  /matches/{matchId}/player-of-match:
    $ref: './cards.yaml#/paths/~1matches~1{matchId}~1player-of-match'
  /matches/{matchId}/post:
    $ref: './cards.yaml#/paths/~1matches~1{matchId}~1post'
  /media:
    $ref: './cards.yaml#/paths/~1media'
  /dues:
    $ref: './dues.yaml#/paths/~1dues'
  /groups/{groupId}/dues/{membershipId}:
    $ref: './dues.yaml#/paths/~1groups~1{groupId}~1dues~1{membershipId}'
  /example-group:
    $ref: './example.yaml#/paths/~1example-group'
  /groups/{groupId}/games:
    $ref: './games.yaml#/paths/~1groups~1{groupId}~1games'
  /games/{gameId}:
    $ref: './games.yaml#/paths/~1games~1{gameId}'
  /games/{gameId}/cancel:
    $ref: './games.yaml#/paths/~1games~1{gameId}~1cancel'
  /games/{gameId}/finish:
    $ref: './games.yaml#/paths/~1games~1{gameId}~1finish'
  /games/{gameId}/series:
    $ref: './games.yaml#/paths/~1games~1{gameId}~1series'
  /games/{gameId}/rsvps/{membershipId}:
    $ref: './games.yaml#/paths/~1games~1{gameId}~1rsvps~1{membershipId}'
  /games/{gameId}/attendance:
    $ref: './games.yaml#/paths/~1games~1{gameId}~1attendance'
  /groups:
    $ref: './groups.yaml#/paths/~1groups'
  /groups/{groupId}:
    $ref: './groups.yaml#/paths/~1groups~1{groupId}'
  /groups/{groupId}/invite-code:
    $ref: './groups.yaml#/paths/~1groups~1{groupId}~1invite-code'
  /groups/{groupId}/transfer:
    $ref: './groups.yaml#/paths/~1groups~1{groupId}~1transfer'
  /history:
    $ref: './history.yaml#/paths/~1history'
  /home:
    $ref: './home.yaml#/paths/~1home'
  /groups/{groupId}/invites:
    $ref: './invites.yaml#/paths/~1groups~1{groupId}~1invites'
  /invites/preview:
    $ref: './invites.yaml#/paths/~1invites~1preview'
  /invites/join:
    $ref: './invites.yaml#/paths/~1invites~1join'
  /games/{gameId}/matches:
    $ref: './matches.yaml#/paths/~1games~1{gameId}~1matches'
  /games/{gameId}/matches/{matchId}:
    $ref: './matches.yaml#/paths/~1games~1{gameId}~1matches~1{matchId}'
  /groups/{groupId}/match-defaults:
    $ref: './matches.yaml#/paths/~1groups~1{groupId}~1match-defaults'
  /matches/{matchId}/events:
    $ref: './matches.yaml#/paths/~1matches~1{matchId}~1events'
  /matches/{matchId}/handover:
    $ref: './matches.yaml#/paths/~1matches~1{matchId}~1handover'
  /matches/{matchId}/takeover:
    $ref: './matches.yaml#/paths/~1matches~1{matchId}~1takeover'
  /matches/{matchId}/live-link:
    $ref: './matches.yaml#/paths/~1matches~1{matchId}~1live-link'
  /groups/{groupId}/guests:
    $ref: './members.yaml#/paths/~1groups~1{groupId}~1guests'
  /groups/{groupId}/guests/{membershipId}:
    $ref: './members.yaml#/paths/~1groups~1{groupId}~1guests~1{membershipId}'
  /groups/{groupId}/members/{membershipId}:
    $ref: './members.yaml#/paths/~1groups~1{groupId}~1members~1{membershipId}'
  /groups/{groupId}/members/{membershipId}/claim:
    $ref: './members.yaml#/paths/~1groups~1{groupId}~1members~1{membershipId}~1claim'
  /groups/{groupId}/leave:
    $ref: './members.yaml#/paths/~1groups~1{groupId}~1leave'
  /groups/{groupId}/game-counts:
    $ref: './members.yaml#/paths/~1groups~1{groupId}~1game-counts'
  /notifications:
    $ref: './notifications.yaml#/paths/~1notifications'
  /notifications/read:
    $ref: './notifications.yaml#/paths/~1notifications~1read'
  /me/push-token:
    $ref: './notifications.yaml#/paths/~1me~1push-token'
  /payments:
    $ref: './payments.yaml#/paths/~1payments'
  /games/{gameId}/settlements:
    $ref: './payments.yaml#/paths/~1games~1{gameId}~1settlements'
  /games/{gameId}/payment-requests:
    $ref: './payments.yaml#/paths/~1games~1{gameId}~1payment-requests'
  /games/{gameId}/pay-links/{membershipId}:
    $ref: './payments.yaml#/paths/~1games~1{gameId}~1pay-links~1{membershipId}'
  /usage:
    $ref: './plans.yaml#/paths/~1usage'
  /usage/games:
    $ref: './plans.yaml#/paths/~1usage~1games'
  /purchases:
    $ref: './plans.yaml#/paths/~1purchases'
  /groups/{groupId}/polls:
    $ref: './polls.yaml#/paths/~1groups~1{groupId}~1polls'
  /groups/{groupId}/polls/{pollId}:
    $ref: './polls.yaml#/paths/~1groups~1{groupId}~1polls~1{pollId}'
  /groups/{groupId}/polls/{pollId}/vote:
    $ref: './polls.yaml#/paths/~1groups~1{groupId}~1polls~1{pollId}~1vote'
  /groups/{groupId}/polls/{pollId}/close:
    $ref: './polls.yaml#/paths/~1groups~1{groupId}~1polls~1{pollId}~1close'
  /stats:
    $ref: './stats.yaml#/paths/~1stats'
  /groups/{groupId}/stats:
    $ref: './stats.yaml#/paths/~1groups~1{groupId}~1stats'
  /groups/{groupId}/analytics:
    $ref: './stats.yaml#/paths/~1groups~1{groupId}~1analytics'
