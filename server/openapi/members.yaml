paths:
  /groups/{groupId}/guests:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    post:
      operationId: addGuest
      summary: Add a player without an account to the roster (captain)
      description: Refused with `plan_limit_reached` when the group is full. An archived guest's `id` and `guestName` restore that guest.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, guestName]
              properties:
                id: { $ref: './common.yaml#/components/schemas/Id' }
                guestName: { $ref: './common.yaml#/components/schemas/Name' }
                isArchived:
                  type: boolean
                  description: Stores the guest outside the roster and its limit, for games already played.
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/guests/{membershipId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
      - $ref: './common.yaml#/components/parameters/MembershipId'
    patch:
      operationId: renameGuest
      summary: Rename a guest (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [guestName]
              properties:
                guestName: { $ref: './common.yaml#/components/schemas/Name' }
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/members/{membershipId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
      - $ref: './common.yaml#/components/parameters/MembershipId'
    patch:
      operationId: changeRole
      summary: Change a member's role (captain)
      description: Refused with `owner_protected` for the owner.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [role]
              properties:
                role: { type: string, enum: [captain, member] }
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: removeMember
      summary: Archive a member or a guest (captain)
      description: A removed member can rejoin only after an email invite.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/members/{membershipId}/claim:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
      - $ref: './common.yaml#/components/parameters/MembershipId'
    delete:
      operationId: reverseClaim
      summary: Make a claimed row a guest again (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/leave:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    post:
      operationId: leaveGroup
      summary: Archive the user's own membership
      description: Refused with `owner_protected` for the owner.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The id of the group, which the user can no longer read.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [removedGroupId]
                properties:
                  removedGroupId: { $ref: './common.yaml#/components/schemas/Id' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/game-counts:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    get:
      operationId: getGameCounts
      summary: Count the games that the group and each player have played
      responses:
        '200':
          description: The counts. `gameCountsById` omits a membership that has played none.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [gameCount, gameCountsById]
                properties:
                  gameCount: { type: integer }
                  gameCountsById: { type: object, additionalProperties: { type: integer } }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    Membership:
      type: object
      additionalProperties: false
      required: [id, userId, name, guestName, role, joinedAt, isArchived]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        userId: { type: [string, 'null'] }
        name: { type: string, description: The user's displayName or the guestName. }
        guestName: { type: [string, 'null'], description: Kept after a user claims the row. }
        role: { type: string, enum: [captain, member, guest] }
        joinedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        isArchived: { type: boolean }
